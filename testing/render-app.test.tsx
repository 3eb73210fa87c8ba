import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';

it('opens the real navigator at the requested tab', async () => {
  await renderApp('Library');

  expect(await screen.findByRole(/^(tab|button)$/, { name: 'Library' })).toBeSelected();
});

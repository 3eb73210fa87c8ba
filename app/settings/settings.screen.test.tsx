import { fireEventAsync, screen } from '@testing-library/react-native';

import { themes } from '@/constants/theme';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';

import { SettingsScreen } from './settings.screen';

it('gives every control a role and a label', async () => {
  await renderComponent(<SettingsScreen />);
  expectAccessibleControls();
});

it('overrides the system theme with the chosen appearance', async () => {
  await renderComponent(<SettingsScreen />);

  await fireEventAsync.press(screen.getByRole('button', { name: /^Appearance/ }));
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Dark' }));

  await screen.findByRole('button', { name: 'Appearance, Dark' });
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: themes.dark.colors.text });
});

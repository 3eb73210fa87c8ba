import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';

import { AboutScreen } from './about.screen';

it('says that no scholar has reviewed the content', async () => {
  await renderComponent(<AboutScreen />);

  expect(screen.getByText('No scholar has reviewed the Library yet.')).toBeOnTheScreen();
});

it('links to Tanzil, as its licence requires', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderComponent(<AboutScreen />);

  fireEvent.press(screen.getByRole('link', { name: /^Tanzil Project/ }));

  expect(openUrl).toHaveBeenCalledWith('https://tanzil.net');
});

it('gives every control a role and a label', async () => {
  await renderComponent(<AboutScreen />);

  expectAccessibleControls();
});

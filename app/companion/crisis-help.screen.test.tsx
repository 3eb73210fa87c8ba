import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';

import { CrisisHelpScreen } from './crisis-help.screen';

const renderInCountry = (countryCode: string) =>
  renderComponent(<CrisisHelpScreen />, { profile: { countryCode } });

it.each([
  ['GB', '999'],
  ['pk', '1122'],
  ['AU', '000'],
  ['AQ', '112'],
])('dials the emergency number of %s, %s', async (countryCode, phoneNumber) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderInCountry(countryCode);

  fireEvent.press(screen.getByRole('button', { name: `Call ${phoneNumber}` }));

  expect(openUrl).toHaveBeenLastCalledWith(`tel:${phoneNumber}`);
});

it('dials a helpline without the spaces that it is shown with', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderInCountry('GB');

  fireEvent.press(screen.getByRole('button', { name: /Samaritans/ }));

  expect(openUrl).toHaveBeenLastCalledWith('tel:116123');
});

it('tells the number to dial on a device that cannot make calls', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles tel:'));
  await renderInCountry('GB');

  fireEvent.press(screen.getByRole('button', { name: 'Call 999' }));

  expect(await screen.findByText(/Dial 999 from a phone/)).toBeOnTheScreen();
});

it('offers a call button with no session and no request', async () => {
  const { api } = await renderComponent(<CrisisHelpScreen />, { profile: null });

  expect(screen.getByRole('button', { name: /^Call \d+$/ })).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('gives every control a role and a label', async () => {
  await renderInCountry('US');

  expectAccessibleControls();
});

import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/render-with-providers';

import { AppNavigator } from './app-navigator';

jest.mock('expo-linking', () => ({
  useLinkingURL: () => 'awwab://sign-in?email=amina%40example.com&code=012345',
}));

it('fills in the code from a link that started the app, and waits for a tap', async () => {
  const { api } = await renderWithProviders(<AppNavigator />, { profile: null });

  expect(await screen.findByLabelText('Code')).toHaveDisplayValue('012345');
  expect(api.requests).toEqual([]);
});

it('does not offer to attach the address of a link that a signed-in member did not ask for', async () => {
  await renderWithProviders(<AppNavigator />);

  expect(await screen.findByText(/already signed in/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).not.toBeOnTheScreen();
});

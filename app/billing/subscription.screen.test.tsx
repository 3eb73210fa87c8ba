import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { grantPremium } from '@/testing/grant-premium';
import { renderComponent } from '@/testing/render-component';

import { SubscriptionScreen } from './subscription.screen';

it('gives every control a role and a label', async () => {
  const { store } = await renderComponent(<SubscriptionScreen />);
  await grantPremium(store, { status: 'expired' });

  expectAccessibleControls();
});

it.each([
  ['app_store', 'https://apps.apple.com/account/subscriptions'],
  ['google_play', 'https://play.google.com/store/account/subscriptions'],
] as const)('opens the management page of %s', async (storeName, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { store } = await renderComponent(<SubscriptionScreen />);
  await grantPremium(store, { store: storeName });

  await userEvent.press(screen.getByRole('link', { name: /Manage subscription/ }));

  expect(openUrl).toHaveBeenLastCalledWith(url);
});

it('asks for a payment method during a grace period', async () => {
  const { store } = await renderComponent(<SubscriptionScreen />);

  await grantPremium(store, { isInGracePeriod: true });

  expect(screen.getByText(/Update your payment method by/)).toBeVisible();
});

it('explains a restore that finds no subscription', async () => {
  await renderComponent(<SubscriptionScreen />);

  await userEvent.press(screen.getByRole('button', { name: /Restore purchases/ }));

  expect(await screen.findByText('No active subscription found')).toBeVisible();
});

import { act, screen, userEvent } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/base-query';
import { FakeBilling } from '@/dev/services/billing';
import type { StoreAccount } from '@/dev/services/billing-account';
import type { PremiumFeature } from '@/domain/entitlement';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { createNetworkError } from '@/testing/fake-api';
import { buildEntitlement } from '@/testing/grant-premium';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { PaywallScreen } from './paywall.screen';

async function renderPaywall(storeAccount: Partial<StoreAccount> = {}, feature?: PremiumFeature) {
  const billing = new FakeBilling();
  await billing.updateAccount(storeAccount);
  return renderComponent(<PaywallScreen route={{ params: { feature } }} />, {
    services: { billing },
    handlers: { 'POST /billing/receipts': () => buildEntitlement() },
  }).then((context) => ({ ...context, billing }));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('gives every control a role and a label', async () => {
  await renderPaywall({}, 'unlimitedChat');
  await screen.findByRole('radio', { name: /Yearly/, checked: true });

  expectAccessibleControls();
});

it('states the selected price and the first billing date', async () => {
  await renderPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  expect(screen.getByText(/Then £5.99 a month from (22 January|January 22,) 2027/)).toBeVisible();
});

it('mentions no trial to an ineligible store account', async () => {
  await renderPaywall({ isTrialEligible: false });

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(screen.queryByText(/days free|trial/i)).toBeNull();
});

it('returns to the previous screen after a purchase', async () => {
  const { onGoBack } = await renderPaywall();

  await pressButton('Start 14 days free');
  await pressButton('Continue');

  expect(onGoBack).toHaveBeenCalledTimes(1);
});

it('shows no error after the user cancels the payment sheet', async () => {
  await renderPaywall({ outcome: 'cancel' });

  await pressButton('Start 14 days free');

  expect(await screen.findByRole('button', { name: 'Start 14 days free', disabled: false })).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('prevents a second purchase while one is pending', async () => {
  await renderPaywall({ outcome: 'pending' });

  await pressButton('Start 14 days free');

  await screen.findByText('Waiting for approval');
  expect(screen.getByRole('button', { name: 'Start 14 days free' })).toBeDisabled();
});

it('confirms a paid purchase on retry', async () => {
  const { api } = await renderPaywall();
  api.on('POST /billing/receipts', createNetworkError);
  await pressButton('Start 14 days free');
  await screen.findByText('Your purchase is safe');
  api.on('POST /billing/receipts', () => buildEntitlement());

  await pressButton('Try again');

  expect(await screen.findByText('Welcome to Premium')).toBeVisible();
});

it('loads prices on retry after the store times out', async () => {
  const { billing } = await renderPaywall({ connection: 'unresponsive' });
  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));
  await billing.updateAccount({ connection: 'available' });

  await pressButton('Try again');

  expect(await screen.findByText('£39.99')).toBeVisible();
});

it.each([
  ['In crisis? Get help', 'link', 'CrisisHelp'],
  ['SOS', 'button', 'Sos'],
])('offers "%s" from chat without waiting for the store', async (name, role, route) => {
  const { onNavigate } = await renderPaywall({ connection: 'unresponsive' }, 'unlimitedChat');

  await userEvent.press(screen.getByRole(role, { name }));

  expect(onNavigate).toHaveBeenCalledWith(route, undefined);
});

it('puts crisis help before the offer when chat opens it', async () => {
  await renderPaywall({}, 'unlimitedChat');

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Need help right now?');
});

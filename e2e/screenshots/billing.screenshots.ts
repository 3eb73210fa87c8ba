import { randomUUID } from 'node:crypto';

import type { StoreAccount } from '@/dev/services/billing-account';
import type { Device } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import { updateStoreAccount } from '@/e2e/support/store-account';
import { createUser } from '@/e2e/support/users';

type PaywallState = [name: string, storeAccount: Partial<StoreAccount>, expectedText: string];

const INITIAL_STATES: PaywallState[] = [
  ['trial', {}, 'Start 14 days free'],
  ['no-trial', { isTrialEligible: false }, 'starting today'],
  ['loading', { connection: 'unresponsive' }, 'Awwab Premium'],
  ['store-unavailable', { connection: 'unavailable' }, 'The store isn’t available'],
];
const PURCHASE_STATES: PaywallState[] = [
  ['pending', { outcome: 'pending' }, 'Waiting for approval'],
  ['refused', { outcome: 'refuse' }, 'The payment didn’t go through'],
  ['success', {}, 'Welcome to Premium'],
];

async function openPaywall(device: Device, storeAccount: Partial<StoreAccount>, params?: object) {
  await device.openApp({ user: await createUser() });
  await updateStoreAccount(device.page, storeAccount);
  await device.navigate('Paywall', params);
}

async function captureState(device: Device, name: string, expectedText: string) {
  await expect(device.page.getByText(expectedText).filter({ visible: true })).toBeVisible();
  await device.captureScreen(`billing-${name}`);
}

for (const [name, storeAccount, expectedText] of INITIAL_STATES) {
  test(`paywall: ${name}`, async ({ device }) => {
    await openPaywall(device, storeAccount);
    await captureState(device, `paywall-${name}`, expectedText);
  });
}

for (const [name, storeAccount, expectedText] of PURCHASE_STATES) {
  test(`paywall: ${name}`, async ({ page, device }) => {
    await openPaywall(device, storeAccount);
    await page.getByRole('button', { name: 'Start 14 days free' }).click();
    await captureState(device, `paywall-${name}`, expectedText);
  });
}

test('paywall: opened by chat', async ({ device }) => {
  await openPaywall(device, {}, { feature: 'unlimitedChat' });
  await captureState(device, 'paywall-chat', 'Start 14 days free');
});

test('paywall: offline', async ({ device }) => {
  await openPaywall(device, {});
  await device.setAirplaneMode(true);
  await captureState(device, 'paywall-offline', 'You’re offline');
});

test('paywall: already subscribed', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ entitlement: 'active' }), screen: 'Subscription' });
  await expect(page.getByText('Your subscription renews')).toBeVisible();
  await device.navigate('Paywall');
  await captureState(device, 'paywall-subscribed', 'You already have Premium');
});

for (const kind of ['trial', 'expired']) {
  test(`subscription: ${kind}`, async ({ device }) => {
    const user = await createUser();
    await user.callApi('POST /billing/receipts', {
      store: 'app_store',
      receipt: `dev:${kind}:${randomUUID()}`,
    });
    await device.openApp({ user, screen: 'Subscription' });
    await captureState(device, `subscription-${kind}`, 'Manage subscription');
  });
}

test('subscription: free, and the terms', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'Subscription' });
  await captureState(device, 'subscription-free', 'Free plan');
  await page.getByRole('link', { name: 'Terms' }).click();
  await captureState(device, 'terms', 'Who Awwab is for');
});

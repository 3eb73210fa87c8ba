import { randomUUID } from 'node:crypto';

import { expect, test } from '@/e2e/support/fixtures';
import { approvePendingPurchase, updateStoreAccount } from '@/e2e/support/store-account';
import { createUser, type TestUser } from '@/e2e/support/users';

const DAY_MS = 86_400_000;

let user: TestUser;

test.beforeEach(async ({ device }) => {
  user = await createUser();
  await device.openApp({ user, screen: 'Subscription' });
});

test('a trial starts and returns the user to the previous screen', async ({ page }) => {
  await page.getByRole('button', { name: 'See Premium' }).click();
  await page.getByRole('button', { name: 'Start 14 days free' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Premium trial' })).toBeVisible();
  expect(await user.callApi('GET /entitlement')).toMatchObject({ status: 'trial' });
});

test('a purchase reaches the other device', async ({ page, device, secondDevice }) => {
  await secondDevice.openApp({ user, screen: 'Settings' });
  await updateStoreAccount(page, { isTrialEligible: false });
  await device.navigate('Paywall');

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(
    secondDevice.page.getByRole('button', { name: 'Subscription, Premium, renews' }),
  ).toBeVisible();
  expect(await user.callApi('GET /entitlement')).toMatchObject({
    status: 'active',
    productId: 'awwab.premium.monthly',
  });
});

test('a refused payment leaves the account free', async ({ page, device }) => {
  await updateStoreAccount(page, { outcome: 'refuse' });
  await device.navigate('Paywall');

  await page.getByRole('button', { name: 'Start 14 days free' }).click();

  await expect(page.getByText('The payment didn’t go through')).toBeInViewport();
  expect(await user.callApi('GET /entitlement')).toMatchObject({ status: 'free' });
});

test('a pending purchase completes when the store approves it', async ({ page, device }) => {
  await updateStoreAccount(page, { outcome: 'pending' });
  await device.navigate('Paywall');
  await page.getByRole('button', { name: 'Start 14 days free' }).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await approvePendingPurchase(page);

  await expect(page.getByRole('heading', { name: 'Welcome to Premium' })).toBeVisible();
});

test('a purchase interrupted by a lost connection completes at the next launch', async ({ page, device }) => {
  await page.route('**/billing/receipts', (route) => route.abort());
  await device.navigate('Paywall');
  await page.getByRole('button', { name: 'Start 14 days free' }).click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.unrouteAll();

  await device.openApp({ screen: 'Subscription' });

  await expect(page.getByRole('heading', { name: 'Premium trial' })).toBeVisible();
});

test('only Restore moves a subscription from another account', async ({ page, device }) => {
  const previousOwner = await createUser();
  const transaction = { id: '1', store: 'app_store', receipt: `dev:active:${randomUUID()}` } as const;
  await previousOwner.callApi('POST /billing/receipts', transaction);
  await updateStoreAccount(page, { transaction, isTrialEligible: false });
  await device.navigate('Paywall');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('It’s linked to another Awwab account')).toBeVisible();

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('heading', { name: 'Welcome to Premium' })).toBeVisible();
  expect(await previousOwner.callApi('GET /entitlement')).toMatchObject({ status: 'free' });
});

test('an expiry notification ends premium in the open app', async ({ page }) => {
  const subscriptionId = randomUUID();
  await user.callApi('POST /billing/receipts', {
    store: 'app_store',
    receipt: `dev:trial:${subscriptionId}`,
  });
  await expect(page.getByRole('heading', { name: 'Premium trial' })).toBeVisible();

  await user.callApi('POST /billing/notifications/app-store', {
    signedPayload: `dev:expired:${subscriptionId}`,
  });

  await expect(page.getByText('Premium ended on')).toBeVisible();
});

for (const [elapsedDays, heading] of [
  [13, 'Premium trial'],
  [15, 'Free plan'],
] as const) {
  test(`an offline launch ${elapsedDays} days into a trial shows "${heading}"`, async ({ page, device }) => {
    await device.navigate('Paywall');
    await page.getByRole('button', { name: 'Start 14 days free' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await device.setAirplaneMode(true);
    await device.setClock(new Date(Date.now() + elapsedDays * DAY_MS));

    await device.openApp({ screen: 'Subscription' });

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  });
}

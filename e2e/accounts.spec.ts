import type { Page } from '@playwright/test';

import { attachEmailThroughApi, createEmailAddress, enterEmailAndCode } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/press-button';
import { completeSos } from './support/sos';
import { createUser, fetchRecords, type Session } from './support/users';

async function expectStreakDays(page: Page, dayCount: number) {
  await expect(page.getByRole('img', { name: `Current streak: ${dayCount} days` })).toBeVisible();
}

async function countSosSessionsOnServer(user: Session) {
  return (await fetchRecords(user)).sosSessions.length;
}

function listRecordsOnDevice(page: Page) {
  return page.evaluate(() => {
    const partitions = Object.values(devApp.store.getState().records.partitions);
    return {
      sosOutcomes: partitions.flatMap(({ sosSessions = [] }) => sosSessions.map(({ outcome }) => outcome)),
      streakCount: partitions.flatMap(({ streaks = [] }) => streaks).length,
    };
  });
}

test('email sign-in on a second device finds the streak, SOS session and relapse made offline', async ({
  page,
  device,
  secondDevice,
}) => {
  const email = createEmailAddress();
  await device.openApp({ user: await createUser({ streakDays: 12 }) });
  await device.setAirplaneMode(true);
  await completeSos(page);
  await pressButton(page, 'I slipped');
  await pressButton(page, 'Start a new streak');
  await pressButton(page, 'Done');
  await device.setAirplaneMode(false);
  await device.navigate('AccountSafety');
  await pressButton(page, /^Add an email/);
  await enterEmailAndCode(page, email);
  await pressButton(page, 'Add email');
  await expect(page.getByText('Email added', { exact: true })).toBeVisible();

  await secondDevice.openApp();
  await pressButton(secondDevice.page, 'I already have an account');
  await pressButton(secondDevice.page, 'Continue with email');
  await enterEmailAndCode(secondDevice.page, email.toUpperCase());
  await pressButton(secondDevice.page, 'Sign in');

  await expectStreakDays(secondDevice.page, 0);
  expect(await listRecordsOnDevice(secondDevice.page)).toEqual({
    sosOutcomes: ['completed'],
    streakCount: 2,
  });
});

test('a confirmed recovery code restores the journey on a new phone, which can sign the old one out', async ({
  page,
  device,
  secondDevice,
}) => {
  await device.openApp({ user: await createUser({ streakDays: 12 }), screen: 'RecoveryCode' });
  await pressButton(page, 'Create a recovery code');
  const typedCode = (await page.getByText(/^(\w{4}-){4}\w{4}$/).innerText())
    .toLowerCase()
    .replaceAll('-', ' ');
  await pressButton(page, 'I’ve saved it');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(typedCode);
  await pressButton(page, 'Confirm code');

  await secondDevice.openApp({ screen: 'RecoverySignIn' });
  await secondDevice.page.getByRole('textbox', { name: 'Recovery code' }).fill(typedCode);
  await pressButton(secondDevice.page, 'Sign in');
  await expectStreakDays(secondDevice.page, 12);
  await secondDevice.navigate('Devices');
  await pressButton(secondDevice.page, 'Sign out other devices');
  await pressButton(secondDevice.page, 'Sign them out');

  await pressButton(page, 'Continue on this phone');
  await expect(page.getByRole('alert')).toContainText('This phone was signed out of your account');
});

test('an email that has its own journey switches accounts only when the member chooses to', async ({
  page,
  device,
}) => {
  const email = await attachEmailThroughApi(await createUser({ streakDays: 50 }));
  await device.openApp({ user: await createUser({ streakDays: 3 }), screen: 'AttachEmail' });
  await enterEmailAndCode(page, email);
  await pressButton(page, 'Add email');
  await expect(page.getByText('you can never open it again')).toBeVisible();

  await pressButton(page, 'Switch to the other journey');

  await expectStreakDays(page, 50);
});

test('a refused token returns to Sign in, where SOS works and syncs once the same account is back', async ({
  page,
  device,
}) => {
  const user = await createUser({ streakDays: 12 });
  await device.openApp({ user });
  await page.route('**/sync/changes*', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );
  await device.restartApp();
  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
  await page.unrouteAll();

  await completeSos(page);
  await pressButton(page, 'Continue on this phone');

  await expectStreakDays(page, 12);
  await expect.poll(() => countSosSessionsOnServer(user)).toBe(1);
});

test('signing out sends the outbox and then erases the device', async ({ page, device }) => {
  const user = await createUser();
  await attachEmailThroughApi(user);
  const { recoveryCode } = await user.callApi<{ recoveryCode: string }>('POST /me/recovery-code');
  await device.openApp({
    user: { ...user, ...(await user.callApi<object>('POST /auth/recovery', { recoveryCode })) },
  });
  device.setServerDown(true);
  await completeSos(page);
  await device.navigate('Settings');
  device.setServerDown(false);

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out and erase');

  await expect(page.getByRole('button', { name: 'Begin' })).toBeVisible();
  expect(await countSosSessionsOnServer(user)).toBe(1);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.userId);
});

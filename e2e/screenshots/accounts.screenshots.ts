import {
  answerAboutStep,
  attachEmailThroughApi,
  chooseCity,
  enterEmailAndCode,
  signUpAnonymously,
  submitBirthYear,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/press-button';
import { createUser } from '../support/users';

test('sign-up', async ({ page, device }) => {
  await device.openApp();
  await device.captureScreen('accounts-welcome');
  await pressButton(page, 'Begin');
  await device.captureScreen('accounts-age-gate');
  await submitBirthYear(page, 18);
  await device.captureScreen('accounts-age-birthday');
  await pressButton(page, 'Not yet');
  await device.captureScreen('accounts-age-blocked');
  await device.navigate('SignUp', { birthYear: 1995 });
  device.setServerDown(true);
  await pressButton(page, 'Continue anonymously');
  await device.captureScreen('accounts-sign-up-offline');
});

test('onboarding', async ({ page, device }) => {
  await device.openApp();
  await signUpAnonymously(page);
  await device.captureScreen('onboarding-1-about');
  await answerAboutStep(page);
  await chooseCity(page);
  await device.captureScreen('onboarding-2-prayer');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await pressButton(page, 'What counts?');
  await device.captureScreen('onboarding-3-first-day');
  await pressButton(page, 'Continue');
  await device.captureScreen('onboarding-4-why');
  await page.route('**/me/onboarding', () => undefined);
  await pressButton(page, 'Begin my journey');
  await expect(page.getByRole('button', { name: 'Begin my journey' })).toBeDisabled();
  await device.captureScreen('onboarding-5-submitting');
});

test('account safety', async ({ page, device }) => {
  const email = await attachEmailThroughApi(await createUser());
  await device.openApp({ user: await createUser(), screen: 'Settings' });
  await pressButton(page, 'Sign out');
  await device.captureScreen('accounts-sign-out');
  await pressButton(page, 'Keep my journey safe first');
  await device.captureScreen('accounts-safety');
  await pressButton(page, /^Add an email/);
  await enterEmailAndCode(page, email);
  await device.captureScreen('accounts-email-code');
  await pressButton(page, 'Add email');
  await expect(page.getByRole('button', { name: 'Keep this journey' })).toBeVisible();
  await device.captureScreen('accounts-email-conflict');
});

test('recovery code and devices', async ({ page, device }) => {
  const user = await createUser();
  await device.openApp({ user, screen: 'RecoveryCode' });
  await device.captureScreen('accounts-recovery-intro');
  await pressButton(page, 'Create a recovery code');
  const recoveryCode = await page.getByText(/^(\w{4}-){4}\w{4}$/).innerText();
  await device.captureScreen('accounts-recovery-code');
  await user.callApi('POST /auth/recovery', { recoveryCode, deviceName: 'Pixel 9' });
  await device.navigate('Devices');
  await expect(page.getByText('Pixel 9')).toBeVisible();
  await device.captureScreen('accounts-devices');
  await user.callApi('DELETE /auth/session');
  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
  await device.captureScreen('accounts-sign-in-again');
});

test('profile', async ({ device }) => {
  await device.openApp({
    user: await createUser({ streakDays: 40, whyText: 'To stand in prayer with a clear heart.' }),
  });
  await device.navigate('EditAlias');
  await device.captureScreen('accounts-edit-alias');
  await device.navigate('EditWhy');
  await device.captureScreen('accounts-edit-why');
  await device.navigate('EditStartDate');
  await device.captureScreen('accounts-edit-start-date');
});

test('sync', async ({ page, device }) => {
  const user = await createUser();
  await device.openApp({ user, screen: 'Sync' });
  await device.captureScreen('sync-up-to-date');
  await device.navigate('EditAlias');
  await page.getByRole('textbox', { name: 'Alias' }).fill('www.example.com');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Profile change' })).toBeVisible();
  await device.captureScreen('sync-rejected');
  await page.evaluate(
    (userId) => localStorage.setItem(`awwab/users/${userId}/records/checkpoint`, 'corrupt'),
    user.userId,
  );
  await device.restartApp();
  await device.captureScreen('sync-storage-error');
});

test('sign-in', async ({ page, device }) => {
  await device.openApp({ screen: 'SignIn' });
  await device.captureScreen('accounts-sign-in');
  await pressButton(page, 'Continue with email');
  await pressButton(page, 'Send code');
  await device.captureScreen('accounts-email-invalid');
  await device.navigate('RecoverySignIn');
  await device.captureScreen('accounts-recovery-sign-in');
});

test('devices: offline and loading', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  await device.setAirplaneMode(true);
  await device.navigate('Devices');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await device.captureScreen('accounts-devices-offline');
  await page.route('**/me/devices', () => undefined);
  await device.setAirplaneMode(false);
  await device.openApp({ screen: 'Devices' });
  await device.captureScreen('accounts-devices-loading');
});

test('sync: pending', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'Sync' });
  await device.setAirplaneMode(true);
  await page.evaluate(() => devApp.enqueueWrite({ type: 'updateProfile', changes: { alias: 'StillRiver' } }));
  await device.captureScreen('sync-pending');
});

import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/press-button';
import { completeLockSetup, enterPin, importFile, openPinStepAfterReinstallation } from '../support/privacy';
import { createUser } from '../support/users';

test('app lock', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'AppLockSetup' });
  await device.captureScreen('privacy-lock-setup');
  await completeLockSetup(page);
  await device.navigate('AppLockOptions');
  await enterPin(page);
  await page.getByRole('radio', { name: 'Immediately' }).click();
  await page.getByRole('switch').click();
  await expect(page.getByText('App lock is on.')).toBeHidden();
  await device.captureScreen('privacy-lock-options');
  await device.navigate('AppLockRemoval');
  await device.captureScreen('privacy-lock-removal');
  await device.navigate('Home');
  await device.navigate('Settings');
  await device.captureScreen('privacy-settings', page.getByRole('button', { name: 'Delete account' }));

  await page.evaluate(() => Object.assign(devApp.services.biometrics, { result: 'refused' }));
  await device.setAppState('background');
  await device.captureScreen('privacy-switcher-cover');
  await device.setAppState('active');
  for (const digit of '000') await pressButton(page, digit);
  await device.captureScreen('privacy-lock');
  await pressButton(page, 'Take a breath');
  await device.captureScreen('privacy-lock-breathing');
  await pressButton(page, 'Done');
  for (let index = 0; index < 5; index += 1) await enterPin(page, '000000');
  await device.captureScreen('privacy-lock-delay');
  await pressButton(page, 'Forgot PIN');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill('ABCD-1234');
  await pressButton(page, 'Continue');
  await device.captureScreen('privacy-lock-reset');
});

test('sign-in to a locked account', async ({ page, device }) => {
  const recoveryCode = await openPinStepAfterReinstallation(device);
  await device.captureScreen('accounts-email-pin');
  await enterPin(page, '000000');
  await device.captureScreen('accounts-email-pin-wrong');

  await pressButton(page, 'Forgot PIN');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await pressButton(page, 'Sign in');
  await device.navigate('AccountSafety');
  await device.captureScreen('accounts-safety-pin');
});

test('account data', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ entitlement: 'active' }), screen: 'Privacy' });
  await device.captureScreen('privacy-policy');
  await device.navigate('ExportData');
  await device.captureScreen('privacy-export');
  await device.navigate('ImportData');
  await importFile(page, '{"formatVersion": 1}');
  await expect(page.getByRole('alert')).toBeVisible();
  await device.captureScreen('privacy-import-error');
  await importFile(page, await readFile('server/tests/privacy/export-version-1.json', 'utf8'));
  await expect(page.getByRole('heading', { name: 'Your journey is restored' })).toBeVisible();
  await device.captureScreen('privacy-import-result');
  await device.navigate('DeleteAccount');
  await device.captureScreen('privacy-delete');
  await device.setAirplaneMode(true);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await device.captureScreen('privacy-delete-offline');
});

test('export failure', async ({ page, device }) => {
  await page.route('**/me/export', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await device.openApp({ user: await createUser(), screen: 'ExportData' });
  await pressButton(page, 'Export file');
  await expect(page.getByRole('alert')).toBeVisible();
  await device.captureScreen('privacy-export-error');
});

test('lock offer and crash', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  await page.evaluate(() =>
    devApp.store.dispatch({
      type: 'deviceValues/deviceValuesChanged',
      payload: { scope: 'user', values: { isLockOfferPending: true } },
    }),
  );
  await device.captureScreen('privacy-lock-offer');
  await device.navigate('ToolPlayer');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await device.captureScreen('privacy-crash');
});

import { enterEmailAndCode } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/press-button';
import { createLockedAccount, enterPin, openPinStepAfterReinstallation } from './support/privacy';
import { createUser } from './support/users';

test('a relative who reinstalls the app and reads the email gets five guesses and no session', async ({
  page,
  device,
}) => {
  await openPinStepAfterReinstallation(device);
  for (let index = 0; index < 5; index += 1) await enterPin(page, '000000');

  await enterPin(page);

  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeVisible();
  expect(await page.evaluate(() => devApp.store.getState().session.credentials)).toBeNull();
});

test('email and the PIN restore the journey and its lock after a reinstallation', async ({
  page,
  device,
}) => {
  await openPinStepAfterReinstallation(device);

  await enterPin(page);

  await expect(page.getByRole('heading', { name: 'StillRiver' })).toBeVisible();
  await device.restartApp();
  await expect(page.getByRole('heading')).toHaveText(['Enter your PIN']);
});

test('the recovery code signs in when the PIN is forgotten', async ({ page, device }) => {
  const recoveryCode = await openPinStepAfterReinstallation(device);

  await pressButton(page, 'Forgot PIN');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('button', { name: 'Set a PIN' })).toBeVisible();
});

test('switching to a locked account through its email needs the PIN', async ({
  page,
  device,
  secondDevice,
}) => {
  const { email } = await createLockedAccount(secondDevice);
  await device.openApp({ user: await createUser(), screen: 'AttachEmail' });
  await enterEmailAndCode(page, email);
  await pressButton(page, 'Add email');

  await pressButton(page, 'Switch to the other journey');
  await enterPin(page);

  await expect(page.getByRole('heading', { name: 'StillRiver' })).toBeVisible();
});

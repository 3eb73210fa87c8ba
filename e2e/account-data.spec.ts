import { attachEmailThroughApi, enterEmailAndCode, submitBirthYear } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/press-button';
import { downloadFile, importFile } from './support/privacy';
import { createUser } from './support/users';

test('after deleting the account, the same email starts onboarding afresh', async ({ page, device }) => {
  const user = await createUser({ streakDays: 12 });
  const email = await attachEmailThroughApi(user);
  await device.openApp({ user, screen: 'Settings' });
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await pressButton(page, 'I already have an account');
  await pressButton(page, 'Continue with email');
  await enterEmailAndCode(page, email);
  await pressButton(page, 'Sign in');
  await submitBirthYear(page, 30);

  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Alias' })).not.toHaveValue(user.alias);
});

test('a device that was offline during the deletion erases its copy when it returns', async ({
  page,
  device,
}) => {
  const user = await createUser();
  await device.openApp({ user });
  await device.setAirplaneMode(true);

  await user.callApi('DELETE /me');
  await device.setAirplaneMode(false);

  await expect(page.getByRole('button', { name: 'Begin', exact: true })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.userId);
});

test('an export, saved again on Windows, restores the journey in a new account', async ({
  page,
  device,
  secondDevice,
}) => {
  await device.openApp({ user: await createUser({ streakDays: 40 }), screen: 'ExportData' });
  const { content } = await downloadFile(page, 'Export file');
  await secondDevice.openApp({ user: await createUser(), screen: 'ImportData' });

  await importFile(secondDevice.page, `\ufeff${content.replaceAll('\n', '\r\n')}`);
  await pressButton(secondDevice.page, 'Done');

  await expect(secondDevice.page.getByRole('img', { name: /^Current streak: 40 days/ })).toBeVisible();
});

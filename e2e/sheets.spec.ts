import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

const SHEET_TITLE = 'Begin again?';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a sheet reopens after each way of closing it, with reduced motion "${reducedMotion}"`, async ({
    page,
    device,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await device.openApp({ user: await createUser() });

    for (const buttonName of ['Close', 'Cancel', 'Close']) {
      await page.getByRole('button', { name: 'I slipped' }).click();
      await page.getByRole('button', { name: buttonName }).click();

      await expect(page.getByRole('dialog', { name: SHEET_TITLE })).toHaveCount(0);
    }
  });
}

test('an open sheet does not cover SOS when a quick action opens it', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  await page.getByRole('button', { name: 'I slipped' }).click();
  await page.getByRole('textbox').fill('A long day');

  await device.navigate('Sos');
  await expect(page.getByRole('dialog', { name: SHEET_TITLE })).toHaveCount(0);

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('A long day');
});

import { expect, test } from '@/e2e/support/fixtures';
import { createUser } from '@/e2e/support/users';

test('a member finds and reads a dua after a cold start in airplane mode', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ madhhab: 'sunni' }) });
  await device.setAirplaneMode(true);
  await device.restartApp();

  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('searchbox').fill('bukhari 6306');
  await page.getByRole('button', { name: /^Bukhari 6306/ }).click();

  await expect(page.getByText('Sahih al-Bukhari, Book of Invocations, hadith 6306')).toBeVisible();
});

test('a member narrows the Library by topic, kind and madhhab', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ madhhab: 'sunni' }), screen: 'Library' });

  await page.getByRole('radio', { name: 'Gaze' }).click();
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('radio', { name: 'Dua' }).click();
  await page.getByRole('radio', { name: 'Shia', exact: true }).click();
  await page.getByRole('button', { name: 'Show 1 source' }).click();

  await expect(page.getByRole('button', { name: /^Sahifa Sajjadiyya 31/ })).toBeVisible();
});

test('a bookmark made offline reaches the member’s other phone', async ({ page, device, secondDevice }) => {
  const user = await createUser();
  const savedBookmark = { name: 'Remove bookmark from Az-Zumar 39:53' };
  await device.openApp({ user, screen: 'Library' });
  await secondDevice.openApp({ user, screen: 'Library' });
  await secondDevice.page.getByRole('radio', { name: 'Saved' }).click();

  await device.setAirplaneMode(true);
  await page.getByRole('button', { name: 'Bookmark Az-Zumar 39:53' }).click();
  await expect(page.getByRole('button', savedBookmark)).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(secondDevice.page.getByRole('button', savedBookmark)).toBeVisible();
});

test('the daily source on Home opens its citation', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });

  await page
    .getByRole('heading', { name: /^Today’s (ayah|hadith|dua)/ })
    .locator('..')
    .getByRole('button')
    .click();

  await expect(page.getByText('Citation', { exact: true })).toBeVisible();
});

import { test } from '@/e2e/support/fixtures';
import { createUser } from '@/e2e/support/users';

test('library list', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ madhhab: 'sunni' }), screen: 'Library' });
  await page.getByRole('radio', { name: 'Saved' }).click();
  await device.captureScreen('library-no-bookmarks');

  await page.getByRole('radio', { name: 'Hope' }).click();
  await page.getByRole('button', { name: 'Bookmark Az-Zumar 39:53' }).click();
  await device.captureScreen('library-list');

  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('radio', { name: 'Dua' }).click();
  await device.captureScreen('library-filters');
  await page.getByRole('button', { name: /^Show \d+ sources/ }).click();

  for (const [name, query] of Object.entries({
    search: 'bukhari tawbah',
    'hidden-matches': 'kafi',
    'no-matches': 'pizza',
  })) {
    await page.getByRole('searchbox').fill(query);
    await device.captureScreen(`library-${name}`);
  }
});

test('library source', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  for (const [name, sourceId] of Object.entries({
    ayah: 'quran-94-5-6',
    long: 'quran-18-28',
    dua: 'sahifa-31',
    missing: 'unknown',
    hadith: 'tirmidhi-2499',
  })) {
    await device.navigate('Source', { sourceId });
    await device.captureScreen(`library-source-${name}`);
  }

  await page.getByRole('button', { name: 'How sources are checked' }).click();
  await device.captureScreen('library-about');
  await device.captureScreen('library-about-credits', page.getByText(/^Version/));
});

test('library daily source', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  await device.captureScreen(
    'library-daily-source',
    page.getByRole('heading', { name: /^Today’s (ayah|hadith|dua)/ }),
  );
});

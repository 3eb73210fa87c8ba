import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

async function logRelapse(page: Page) {
  await page.getByRole('button', { name: 'I slipped' }).click();
  await page.getByRole('button', { name: 'Start a new streak' }).click();
  await expect(page.getByRole('dialog', { name: 'You came back' })).toBeVisible();
}

test('a relapse on day 40 resets the streak and keeps the 30-day award', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 40 }) });

  await logRelapse(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('img', { name: 'Current streak: 0 days, 0 hours' })).toBeVisible();
  await page.getByRole('button', { name: 'On the way to day 1' }).click();
  await expect(page.getByRole('button', { name: /^30 days.*earned/i })).toBeVisible();
});

test('a relapse logged offline can be undone offline', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 40 }) });
  await device.setAirplaneMode(true);
  await logRelapse(page);

  await page.getByRole('button', { name: /^Undo/ }).click();

  await expect(page.getByRole('img', { name: 'Current streak: 40 days, 1 hour' })).toBeVisible();
});

test('a relapse appears on a second device that is already open', async ({ page, device, secondDevice }) => {
  const user = await createUser({ streakDays: 9 });
  await device.openApp({ user });
  await secondDevice.openApp({ user });

  await logRelapse(page);

  await expect(secondDevice.page.getByRole('img', { name: 'Current streak: 0 days, 0 hours' })).toBeVisible();
});

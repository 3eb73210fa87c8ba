import { addDays } from 'date-fns/addDays';

import { expect, test } from '@/e2e/support/fixtures';
import { createUser } from '@/e2e/support/users';

test('home', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 23, streakHours: 9 }) });
  await expect(page.getByRole('button', { name: 'SOS', exact: true })).toBeVisible();
  await device.captureScreen('home');

  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
  await device.captureScreen('home-scrolled');
});

test('home offline with a long alias', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 1204, alias: 'WanderingMountainOak' }) });
  await device.setAirplaneMode(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await device.captureScreen('home-offline');
});

test('relapse sheet', async ({ page, device }) => {
  await device.openApp({ user: await createUser({ streakDays: 41 }) });
  await page.getByRole('button', { name: 'I slipped' }).click();
  await device.captureScreen('relapse');

  await page.getByRole('button', { name: 'Start a new streak' }).click();
  await expect(page.getByRole('dialog', { name: 'You came back' })).toBeVisible();
  await device.captureScreen('relapse-logged');
});

test('settings', async ({ page, device }) => {
  await device.openApp({ user: await createUser(), screen: 'Settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await device.captureScreen('settings');

  await device.captureScreen('settings-scrolled', page.getByRole('button', { name: /^Appearance/ }));

  await page.getByRole('button', { name: /^Appearance/ }).click();
  await device.captureScreen('settings-appearance');
});

test('home with the recovery offer', async ({ page, device }) => {
  await device.setClock(addDays(new Date(), 4));
  await device.openApp({ user: await createUser() });
  await expect(page.getByText('What if you lost this phone?')).toBeVisible();
  await device.captureScreen('home-recovery-offer');
});

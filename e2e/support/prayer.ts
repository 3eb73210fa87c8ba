import { expect, type Page } from '@playwright/test';

import type { FakeReminders } from '@/dev/services/reminders';

import type { Device } from './device';

export function listScheduledNotifications(page: Page) {
  return page.evaluate(() => globalThis.fakeReminders?.scheduled ?? []);
}

/** Leaves the app, changes its permissions as the system's settings would, and returns to it. */
export async function changeNotificationAccess(
  device: Device,
  access: Partial<Pick<FakeReminders, 'permission' | 'hasExactAlarmPermission'>>,
) {
  await device.setAppState('background');
  await device.page.evaluate((changes) => void Object.assign(devApp.services.reminders, changes), access);
  await device.setAppState('active');
}

/** Picks a city in the open city picker. */
export async function pickCity(page: Page, query: string, cityLabel: string) {
  const picker = page.getByRole('dialog', { name: 'Choose your city' });
  await picker.getByRole('searchbox').fill(query);
  await picker.getByRole('button', { name: cityLabel, exact: true }).click();
  await expect(picker).toBeHidden();
}

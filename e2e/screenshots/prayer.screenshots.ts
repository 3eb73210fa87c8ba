import { expect, test } from '@/e2e/support/fixtures';
import { changeNotificationAccess } from '@/e2e/support/prayer';
import { createUser } from '@/e2e/support/users';

const BIRMINGHAM = { lat: 52.5, lng: -1.9, city: 'Birmingham, UK' };
const TROMSO = { lat: 69.6, lng: 19, city: 'Tromsø, Norway', tz: 'Europe/Oslo' };
const AFTERNOON = '2027-01-09T15:02:00Z';

test('prayer times', async ({ page, device }) => {
  await device.setClock(AFTERNOON);
  const user = await createUser(BIRMINGHAM);
  await user.callApi('PUT /reminder-settings/fajr', { enabled: true, offsetMin: -10 });
  await user.callApi('PUT /reminder-settings/dhuhr', { enabled: false, offsetMin: 0 });
  await device.openApp({ user, screen: 'PrayerTimes' });
  await expect(page.getByText('Reminder off')).toBeVisible();
  await device.captureScreen('prayer-times');

  await changeNotificationAccess(device, { hasExactAlarmPermission: false });
  await expect(page.getByRole('button', { name: 'Open alarm settings' })).toBeVisible();
  await device.captureScreen('prayer-inexact-alarms');

  await changeNotificationAccess(device, { permission: 'denied' });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await device.captureScreen('prayer-notifications-denied');

  await page.getByRole('button', { name: /^Fajr.*before/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await device.captureScreen('prayer-reminder');
});

test('prayer times after travel from a high latitude', async ({ page, device }) => {
  await device.setClock(AFTERNOON);
  await device.openApp({ user: await createUser(TROMSO), screen: 'PrayerTimes' });
  await expect(page.getByRole('heading', { name: 'Tromsø' })).toBeVisible();
  await device.captureScreen('prayer-time-zone-changed');

  await page.getByRole('button', { name: 'Keep this city' }).click();
  await device.captureScreen('prayer-estimated');
});

test('prayer times without a location', async ({ page, device }) => {
  const user = await createUser();
  await user.callApi('PATCH /me', { lat: null, lng: null });
  await device.openApp({ user, screen: 'PrayerTimes' });
  await expect(page.getByRole('heading', { name: 'Where do you pray?' })).toBeVisible();
  await device.captureScreen('prayer-no-location');
});

test('prayer settings', async ({ page, device }) => {
  await device.openApp({ user: await createUser(BIRMINGHAM), screen: 'PrayerSettings' });
  await page.getByRole('button', { name: 'Increase Fajr adjustment' }).click();
  await device.captureScreen('prayer-settings');

  await page.getByRole('button', { name: /^Method/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await device.captureScreen('prayer-method');
  await page.getByRole('radio', { name: 'Hanafi Asr' }).click();
});

for (const [name, query, expectedText] of [
  ['picker', '', 'Use my location'],
  ['results', 'birm', 'Alabama, US'],
  ['no-match', 'Little Snoring', 'No city found'],
] as const) {
  test(`city ${name}`, async ({ page, device }) => {
    await device.openApp({ user: await createUser(BIRMINGHAM), screen: 'PrayerSettings' });
    await page.getByRole('button', { name: /^Location,/ }).click();
    // A click waits until the sheet has stopped moving.
    await page.getByRole('searchbox').click();
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('searchbox').blur();
    await expect(page.getByText(expectedText)).toBeVisible();
    await device.captureScreen(`prayer-city-${name}`);
  });
}

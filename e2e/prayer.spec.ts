import { answerAboutStep, signUpAnonymously } from '@/e2e/support/accounts';
import { expect, test } from '@/e2e/support/fixtures';
import { changeNotificationAccess, listScheduledNotifications, pickCity } from '@/e2e/support/prayer';
import { pressButton } from '@/e2e/support/press-button';
import { createUser } from '@/e2e/support/users';

const KARACHI = { lat: 24.9, lng: 67, city: 'Karachi, Pakistan', tz: 'Asia/Karachi', calcMethod: 'Karachi' };

test('with location denied, onboarding requires a city and prayer reminders are scheduled', async ({
  page,
  device,
}) => {
  await page.context().grantPermissions([]);
  await page.addInitScript(() => (globalThis.fakeReminders = { permission: 'requestable' }));
  await device.openApp();
  await signUpAnonymously(page);
  await answerAboutStep(page);

  await pressButton(page, 'Use my location');
  await expect(page.getByText('Location is off for Awwab. Choose your city instead.')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Choose your city');

  await pressButton(page, 'Choose your city');
  await pickCity(page, 'leicester', 'Leicester, UK');
  await expect(page.getByRole('group', { name: /^Maghrib at/ })).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, /^Your why/);
  await pressButton(page, 'Begin my journey');

  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(60);
});

test('the server receives the position of the phone rounded to one decimal', async ({ page, device }) => {
  const user = await createUser();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 53.4631, longitude: -2.2329 });
  await device.openApp({ user, screen: 'PrayerSettings' });

  await pressButton(page, 'Location, London');
  await pressButton(page, 'Use my location');

  await expect
    .poll(() => user.callApi('GET /me'))
    .toMatchObject({ city: 'Manchester, UK', countryCode: 'GB', lat: 53.5, lng: -2.2 });
});

test('a reminder changed in airplane mode is rescheduled at once', async ({ page, device }) => {
  const findFajrReminder = async () =>
    (await listScheduledNotifications(page)).find(({ title }) => title.startsWith('Fajr'));
  await device.openApp({ user: await createUser() });
  await device.setAirplaneMode(true);

  await page.getByRole('button', { name: / at \d.*, In \d/ }).click();
  await page.getByRole('button', { name: /^Fajr.*At the time/ }).click();
  await page.getByRole('radiogroup', { name: 'Minutes before' }).getByRole('radio', { name: '10' }).click();

  await expect.poll(findFajrReminder).toMatchObject({ body: 'Fajr begins in 10 minutes.' });
});

test('prayer settings and reminders reach a second device', async ({ page, device, secondDevice }) => {
  const user = await createUser();
  await device.openApp({ user, screen: 'PrayerTimes' });
  await secondDevice.openApp({ user, screen: 'PrayerSettings' });

  await page.getByRole('switch', { name: 'Dhuhr reminder' }).click();
  await page.getByRole('button', { name: 'Location and method' }).click();
  await page.getByRole('button', { name: 'Increase Isha adjustment' }).click();
  await page.getByRole('button', { name: 'Location, London' }).click();
  await pickCity(page, 'bradford', 'Bradford, UK');
  await page.getByRole('button', { name: /^Method/ }).click();
  await page.getByRole('radio', { name: 'Hanafi Asr' }).click();

  for (const text of ['Bradford, UK', 'Muslim World League · Hanafi Asr', '+1']) {
    await expect(secondDevice.page.getByText(text, { exact: true })).toBeVisible();
  }
  // Four reminders a day fill the limit of 64 exactly.
  await expect.poll(() => listScheduledNotifications(secondDevice.page)).toHaveLength(64);
});

test('a user whose phone is in another time zone is asked for the new city', async ({ page, device }) => {
  const user = await createUser(KARACHI);
  await device.openApp({ user });

  await page.getByRole('button', { name: 'Change city' }).click();
  await pickCity(page, 'birmingham', 'Birmingham, UK');

  await expect(page.getByText('Your time zone changed')).toBeHidden();
  await expect
    .poll(() => user.callApi('GET /me'))
    .toMatchObject({ lat: 52.5, lng: -1.9, tz: 'Europe/London' });
});

test('reminders are scheduled once notifications are allowed in the system settings', async ({
  page,
  device,
}) => {
  await page.addInitScript(() => (globalThis.fakeReminders = { permission: 'denied' }));
  await device.openApp({ user: await createUser(), screen: 'PrayerTimes' });
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await changeNotificationAccess(device, { permission: 'granted' });

  await expect(page.getByText('Notifications are off')).toBeHidden();
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(60);
});

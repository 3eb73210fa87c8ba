import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { expect, test } from './support/fixtures';
import {
  createCheckIn,
  fetchCheckIns,
  fillCheckIn,
  getDateDaysAgo,
  getInstantDaysAgo,
  getJournalField,
  saveCheckIn,
} from './support/journal';
import { createUser } from './support/users';

test('a draft survives a closed app', async ({ page, device }) => {
  await device.openApp({ user: await createUser() });
  await fillCheckIn(page, 'Half a thought');
  await page.getByRole('button', { name: 'Close' }).click();

  await device.restartApp();
  await page.getByRole('button', { name: 'Today’s check-in, Not saved yet' }).click();

  await expect(getJournalField(page)).toHaveValue('Half a thought');
  await expect(page.getByRole('radio', { name: 'Good' })).toBeChecked();
});

test('discarding a draft keeps the saved check-in', async ({ page, device }) => {
  const user = await createUser();
  await createCheckIn(user, 0, { journal: 'Saved text' });
  await device.openApp({ user });
  await fillCheckIn(page, 'Overwritten by mistake');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Today’s check-in, Not saved yet' }).click();
  await page.getByRole('button', { name: 'Discard draft' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await page.getByRole('button', { name: /^Today’s check-in, Done/ }).click();

  await expect(getJournalField(page)).toHaveValue('Saved text');
});

test('a check-in written offline at 23:50 is accepted the next morning', async ({ page, device }) => {
  const user = await createUser({ streakDays: 20 });
  const localDate = getDateDaysAgo(2);
  await device.setClock(getInstantDaysAgo(2, '23:50'));
  await device.openApp({ user });
  await device.setAirplaneMode(true);
  await fillCheckIn(page, 'Late, but done');
  await saveCheckIn(page);

  await device.advanceClock(hoursToMilliseconds(8));
  await device.setAirplaneMode(false);

  await expect.poll(() => fetchCheckIns(user)).toMatchObject([{ localDate, journal: 'Late, but done' }]);
  await expect(page.getByRole('button', { name: 'Today’s check-in, About a minute' })).toBeVisible();
});

test('a check-in that is open at midnight is saved under the new date', async ({ page, device }) => {
  const user = await createUser({ streakDays: 20 });
  await device.setClock(getInstantDaysAgo(2, '23:55'));
  await device.openApp({ user });
  await fillCheckIn(page, 'Still writing');

  await device.advanceClock(minutesToMilliseconds(6));
  await expect(page.getByText(/^The date has changed/)).toBeVisible();
  await saveCheckIn(page);

  await expect
    .poll(() => fetchCheckIns(user))
    .toMatchObject([{ localDate: getDateDaysAgo(1), journal: 'Still writing' }]);
});

test('two devices’ long journals merge into one text that stays editable', async ({
  page,
  device,
  secondDevice,
}) => {
  const user = await createUser();
  const [firstText, secondText] = ['🌙'.repeat(2000), 'ص'.repeat(2000)];
  await device.openApp({ user });
  await secondDevice.openApp({ user });
  await device.setAirplaneMode(true);
  await fillCheckIn(page, firstText);
  await saveCheckIn(page);
  await fillCheckIn(secondDevice.page, secondText);
  await saveCheckIn(secondDevice.page);

  await device.setAirplaneMode(false);
  await device.navigate('JournalEntry', { localDate: getDateDaysAgo(0) });
  await expect(page.getByText(secondText)).toBeVisible();
  await page.getByRole('button', { name: 'Edit check-in' }).click();
  await getJournalField(page).fill(`${await getJournalField(page).inputValue()}!`);
  await page.getByRole('button', { name: 'Save check-in' }).click();

  await expect.poll(() => fetchCheckIns(user)).toMatchObject([{ journal: `${firstText}\n\n${secondText}!` }]);
});

test('an old entry can be found and deleted offline', async ({ page, device }) => {
  const user = await createUser({ streakDays: 300 });
  await createCheckIn(user, 250, { journal: 'Called my brother' });
  for (const ageDays of [150, 100, 50, 1]) await createCheckIn(user, ageDays);
  await device.openApp({ user });
  await device.setAirplaneMode(true);
  await device.restartApp();

  await page.getByRole('tab', { name: 'Journey' }).click();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await page.getByRole('searchbox').fill('BROTHER');
  await expect(page.getByRole('heading', { name: '1 entry' })).toBeVisible();
  await page.getByRole('button', { name: /Called my brother/ }).click();
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Nothing matches' })).toBeVisible();
  await device.setAirplaneMode(false);

  await expect.poll(() => fetchCheckIns(user)).toHaveLength(4);
});

test('an excused evening check-in can pause the next day’s reminders, until they are resumed', async ({
  page,
  device,
}) => {
  const getFirstReminderId = () => page.evaluate(() => fakeReminders?.scheduled?.[0]?.id);
  await device.setClock(getInstantDaysAgo(2, '23:30'));
  await device.openApp({ user: await createUser({ sex: 'woman', streakDays: 5 }), screen: 'CheckIn' });
  await page.getByRole('radio', { name: 'Okay' }).click();
  await page.getByRole('checkbox', { name: 'Excused today' }).click();
  await page.getByRole('switch', { name: 'Pause reminders tomorrow too' }).click();
  await saveCheckIn(page);
  await device.setClock(getInstantDaysAgo(1, '10:00'));
  await device.openApp({ screen: 'PrayerTimes' });
  await expect.poll(getFirstReminderId).toBe(`fajr-${getDateDaysAgo(0)}`);

  await page.getByRole('button', { name: 'Resume reminders' }).click();

  await expect.poll(getFirstReminderId).toBe(`dhuhr-${getDateDaysAgo(1)}`);
});

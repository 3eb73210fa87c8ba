import { selectDeviceValue, setDeviceValue } from '@/store/device-value';
import { eraseDeviceData } from '@/store/session/end-session';
import { createTestStore, type TestStoreOptions } from '@/testing/create-test-store';
import { buildCheckIn } from '@/testing/record-builders';

import { extendedPauseDate } from './extended-pause-date';
import {
  notificationStatus,
  requestInitialPermission,
  rescheduleNotifications,
} from './reschedule-notifications';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-15T00:00:00Z'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function createScheduledStore(options?: TestStoreOptions<object>) {
  const { store, services } = await createTestStore(options);
  await store.dispatch(rescheduleNotifications());
  return { store, reminders: services.reminders };
}

it('schedules the same notifications however often it runs', async () => {
  const { store, reminders } = await createScheduledStore();
  const firstSchedule = reminders.scheduled;
  await store.dispatch(rescheduleNotifications());

  expect(firstSchedule).toHaveLength(60);
  expect(reminders.scheduled).toEqual(firstSchedule);
});

it.each([
  [0, 'It’s time for Fajr.'],
  [-10, 'Fajr begins in 10 minutes.'],
  [1, 'Fajr began 1 minute ago.'],
])('words a reminder with offset %d as any prayer app does', async (offsetMin, body) => {
  const { reminders } = await createScheduledStore({
    records: { reminderSettings: [{ id: 'fajr', prayer: 'fajr', enabled: true, offsetMin }] },
  });
  expect(reminders.scheduled[0]).toMatchObject({ title: 'Fajr', body, target: 'prayerTimes' });
});

it('invites the user to open the app in the last notification only', async () => {
  const { reminders } = await createScheduledStore();
  expect(reminders.scheduled.filter(({ body }) => body.includes('Open Awwab'))).toEqual([
    reminders.scheduled.at(-1),
  ]);
});

it('words the daily reminders neutrally', async () => {
  const { reminders } = await createScheduledStore({
    profile: { checkInReminderTime: '01:00', hardestHourReminderTime: '02:00' },
  });
  expect(reminders.scheduled.slice(0, 2)).toMatchObject([
    { title: 'A minute for you', body: 'How was your day?', target: 'checkIn' },
    { title: 'A quiet moment', body: 'A good time to pause and take a breath.', target: 'home' },
  ]);
});

it("pauses prayer reminders when today's check-in is excused", async () => {
  const { reminders } = await createScheduledStore({
    records: { checkIns: [buildCheckIn('2027-01-15', { prayersExcused: true })] },
  });
  expect(reminders.scheduled[0]?.id).toBe('fajr-2027-01-16');
});

it('plans the full number of reminders after an extended pause', async () => {
  const { store, reminders } = await createScheduledStore({
    records: { checkIns: [buildCheckIn('2027-01-15', { prayersExcused: true })] },
  });
  await store.dispatch(setDeviceValue(extendedPauseDate, '2027-01-16'));

  await store.dispatch(rescheduleNotifications());

  expect([reminders.scheduled[0]?.id, reminders.scheduled.length]).toEqual(['fajr-2027-01-17', 60]);
});

it('schedules nothing when the device is erased during a permission check', async () => {
  const { store, reminders } = await createScheduledStore();
  jest.spyOn(reminders, 'getPermission').mockImplementation(async () => {
    await store.dispatch(eraseDeviceData());
    return 'granted';
  });
  await store.dispatch(rescheduleNotifications());

  expect(reminders.scheduled).toEqual([]);
});

it('reports a refusal by the operating system', async () => {
  const { store, reminders } = await createScheduledStore();
  jest.spyOn(reminders, 'replaceScheduled').mockRejectedValue(new Error('Alarm limit reached'));
  await store.dispatch(rescheduleNotifications());

  expect(selectDeviceValue(store.getState(), notificationStatus)).toBe('failed');
});

it('does not repeat the initial permission prompt', async () => {
  const { store, services } = await createTestStore();
  const requestPermission = jest
    .spyOn(services.reminders, 'requestPermission')
    .mockResolvedValue('requestable');
  await store.dispatch(requestInitialPermission());
  await store.dispatch(requestInitialPermission());

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('offers the prompt again when the system could not show it', async () => {
  const { store, services } = await createTestStore();
  services.reminders.permission = 'requestable';
  jest.spyOn(services.reminders, 'requestPermission').mockRejectedValue(new Error('No current activity'));

  await store.dispatch(requestInitialPermission());

  expect(selectDeviceValue(store.getState(), notificationStatus)).toBe('requestable');
});

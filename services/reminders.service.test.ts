import * as Notifications from 'expo-notifications';

import { createReminders, type ScheduledNotification } from './reminders.service';

const mockPendingIds = new Set<string>();
let mockLastResponse: object | null = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => Array.from(mockPendingIds, (identifier) => ({ identifier })),
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockPendingIds.add(request.identifier),
  cancelScheduledNotificationAsync: async (identifier: string) => mockPendingIds.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockPendingIds.clear(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

function buildNotifications(ids: string[], delayMs = 3_600_000): ScheduledNotification[] {
  const triggerAt = new Date(Date.now() + delayMs);
  return ids.map((id) => ({
    id,
    title: 'Fajr',
    body: 'It’s time for Fajr.',
    target: 'prayerTimes',
    triggerAt,
  }));
}

beforeEach(() => mockPendingIds.clear());

it('leaves only the later of two concurrent plans pending', async () => {
  const reminders = createReminders();
  await Promise.all([
    reminders.replaceScheduled(buildNotifications(['a', 'b', 'c'])),
    reminders.replaceScheduled(buildNotifications(['b', 'd'])),
  ]);
  expect([...mockPendingIds]).toEqual(['b', 'd']);
});

it('leaves nothing pending when it is cleared during an update', async () => {
  const reminders = createReminders();
  await Promise.all([reminders.replaceScheduled(buildNotifications(['a', 'b'])), reminders.clearAll()]);
  expect([...mockPendingIds]).toEqual([]);
});

it('applies an update that follows a failed one', async () => {
  const reminders = createReminders();
  jest.mocked(Notifications.setNotificationChannelAsync).mockRejectedValueOnce(new Error('Unavailable'));
  await expect(reminders.replaceScheduled(buildNotifications(['a']))).rejects.toThrow('Unavailable');
  await reminders.replaceScheduled(buildNotifications(['b']));
  expect([...mockPendingIds]).toEqual(['b']);
});

it('submits no trigger that has already passed', async () => {
  await createReminders().replaceScheduled(buildNotifications(['a'], -1));
  expect([...mockPendingIds]).toEqual([]);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(status as Notifications.NotificationPermissionsStatus);
  expect(await createReminders().getPermission()).toBe(expected);
});

it('reports the tap that launched the app once', () => {
  mockLastResponse = { notification: { request: { content: { data: { target: 'partner' } } } } };
  const reminders = createReminders();
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  reminders.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['partner']]);
});

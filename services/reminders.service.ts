import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { prayer as prayerStrings } from '@/constants/strings/prayer';
import { exactAlarms } from '@/modules/exact-alarms';

const NOTIFICATION_TARGETS = ['prayerTimes', 'checkIn', 'partner', 'home'] as const;

/** The screen that a tap opens. `home` only opens the app, so it never interrupts a flow such as SOS. */
export type NotificationTarget = (typeof NOTIFICATION_TARGETS)[number];

/** `denied` means that only the system's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface LocalNotification {
  /** A notification replaces a pending or displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: Date;
}

export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
  /** Always true on iOS. When false, Android may deliver reminders late. */
  canScheduleExactAlarms(): boolean;
  openExactAlarmSettings(): Promise<void>;
  /** Makes `notifications` the complete set of pending notifications. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  showNow(notification: LocalNotification): Promise<void>;
  /** Cancels pending notifications and dismisses displayed ones. */
  clearAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

/** iOS rejects a date trigger that is no longer in the future when it reaches native code. */
const MIN_LEAD_TIME_MS = 2_000;

function getChannelId(target: NotificationTarget): keyof typeof prayerStrings.channels {
  return target === 'prayerTimes' ? 'prayers' : 'general';
}

/** Android 13 shows no permission prompt until a channel exists. Does nothing on iOS. */
async function createChannels(): Promise<void> {
  for (const [channelId, name] of Object.entries(prayerStrings.channels)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'denied';
}

async function submitRequest(
  { id, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { target } },
    trigger,
  });
}

async function replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
  await createChannels();
  const plannedIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!plannedIds.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  // Pending requests are submitted again: Android cancels alarms on a force stop or when the exact
  // alarm permission is revoked, and expo-notifications still lists them.
  for (const notification of notifications) {
    if (notification.triggerAt.getTime() - Date.now() < MIN_LEAD_TIME_MS) continue;
    await submitRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.triggerAt,
      channelId: getChannelId(notification.target),
    });
  }
}

async function clearAll(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    const data = response?.notification.request.content.data;
    const target = NOTIFICATION_TARGETS.find((candidate) => candidate === data?.target);
    if (!target) return;
    Notifications.clearLastNotificationResponse();
    listener(target);
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createReminders(): Reminders {
  // Without a handler, notifications stay hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Interleaved updates would leave requests of the older plan pending, so they run in sequence.
  let lastUpdate = Promise.resolve();
  const enqueueUpdate = (update: () => Promise<void>): Promise<void> => {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  };

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openNotificationSettings: () => Linking.openSettings(),
    canScheduleExactAlarms: () => exactAlarms?.canScheduleExactAlarms() ?? true,
    openExactAlarmSettings: async () => exactAlarms?.openSettings(),
    replaceScheduled: (notifications) => enqueueUpdate(() => replaceScheduled(notifications)),
    async showNow(notification) {
      await createChannels();
      await submitRequest(notification, { channelId: getChannelId(notification.target) });
    },
    clearAll: () => enqueueUpdate(clearAll),
    subscribeToTaps,
  };
}

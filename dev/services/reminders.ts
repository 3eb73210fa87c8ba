import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
  Reminders,
  ScheduledNotification,
} from '@/services/reminders.service';

/** Records notifications in memory. Tests set and read the public fields. */
export class FakeReminders implements Reminders {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's permission prompt. */
  promptResult: NotificationPermission = 'granted';
  hasExactAlarmPermission = true;
  scheduled: ScheduledNotification[] = [];
  displayed: LocalNotification[] = [];
  openedSettings: ('notifications' | 'exactAlarms')[] = [];
  private readonly tapListeners = new Set<(target: NotificationTarget) => void>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'requestable') this.permission = this.promptResult;
    return this.permission;
  }

  async openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  canScheduleExactAlarms(): boolean {
    return this.hasExactAlarmPermission;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
  }

  async replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  async showNow(notification: LocalNotification): Promise<void> {
    this.displayed = [...this.displayed.filter(({ id }) => id !== notification.id), notification];
  }

  async clearAll(): Promise<void> {
    this.scheduled = [];
    this.displayed = [];
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  simulateTap(target: NotificationTarget): void {
    this.tapListeners.forEach((listener) => listener(target));
  }
}

declare global {
  var fakeReminders: Partial<FakeReminders> | undefined;
}

/**
 * A browser cannot schedule notifications, so the fake is published as `globalThis.fakeReminders`
 * for the console and end-to-end tests. Fields assigned there before start-up are its initial state.
 */
export function createBrowserReminders(): Reminders {
  const reminders = Object.assign(new FakeReminders(), globalThis.fakeReminders);
  globalThis.fakeReminders = reminders;
  return reminders;
}

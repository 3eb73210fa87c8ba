import { millisecondsInMinute } from 'date-fns/constants';

import { addLocalDays, getInstantAt, getLocalDate, type LocalDate, type LocalTime } from './local-date';
import { PRAYERS, type Prayer, type PrayerSettings, type ReminderSetting } from './prayer-settings';
import { listPrayers, type PrayerOccurrence } from './prayer-times';
import { findPauseReason, type ReminderPauseInput } from './reminder-pause';

/** iOS keeps at most this many pending notifications for an app. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** Besides the planned days: the previous date, today's elapsed part and two paused dates. */
const EXTRA_DAY_COUNT = 4;

export interface NotificationPlanInput extends ReminderPauseInput {
  now: Date;
  deviceTimeZone: string;
  /** Null while the user has no location. */
  prayerSettings: PrayerSettings | null;
  reminderSettings: readonly ReminderSetting[];
  checkInReminderTime: LocalTime | null;
  /** The time of the reminder itself, which precedes the hardest hour. */
  hardestHourReminderTime: LocalTime | null;
}

type DailyReminderKind = 'checkIn' | 'hardestHour';

type Reminder = { id: string; triggerAt: Date; localDate: LocalDate } & (
  { kind: DailyReminderKind } | ({ kind: 'prayer'; offsetMin: number } & PrayerOccurrence)
);

export type PlannedNotification = Reminder & {
  /** Nothing is scheduled after this notification, so it invites the user to open the app. */
  isLast: boolean;
};

/** A prayer without a stored setting is reminded at its start. */
export function getReminderSetting(
  reminderSettings: readonly ReminderSetting[],
  prayer: Prayer,
): ReminderSetting {
  const storedSetting = reminderSettings.find((setting) => setting.prayer === prayer);
  return storedSetting ?? { prayer, enabled: true, offsetMin: 0 };
}

export function listRemindedPrayers(reminderSettings: readonly ReminderSetting[]): Prayer[] {
  return PRAYERS.filter((prayer) => getReminderSetting(reminderSettings, prayer).enabled);
}

function listDates(now: Date, timeZone: string, dayCount: number): LocalDate[] {
  const previousDate = addLocalDays(getLocalDate(now, timeZone), -1);
  return Array.from({ length: dayCount + EXTRA_DAY_COUNT }, (_, dayIndex) =>
    addLocalDays(previousDate, dayIndex),
  );
}

function listPrayerReminders(input: NotificationPlanInput, dayCount: number): Reminder[] {
  const { now, prayerSettings, reminderSettings } = input;
  if (!prayerSettings) return [];

  return listDates(now, prayerSettings.tz, dayCount)
    .filter((localDate) => findPauseReason(input, localDate) === null)
    .flatMap((localDate) => listPrayers(localDate, prayerSettings))
    .flatMap((occurrence): Reminder[] => {
      const { enabled, offsetMin } = getReminderSetting(reminderSettings, occurrence.prayer);
      if (!enabled) return [];
      const id = `${occurrence.prayer}-${occurrence.localDate}`;
      const triggerAt = new Date(occurrence.startAt.getTime() + offsetMin * millisecondsInMinute);
      return [{ ...occurrence, kind: 'prayer', id, triggerAt, offsetMin }];
    });
}

function listDailyReminders(
  kind: DailyReminderKind,
  input: NotificationPlanInput,
  dayCount: number,
): Reminder[] {
  const localTime = input[`${kind}ReminderTime`];
  if (!localTime) return [];
  return listDates(input.now, input.deviceTimeZone, dayCount).map((localDate) => ({
    kind,
    id: `${kind}-${localDate}`,
    localDate,
    triggerAt: getInstantAt(localDate, localTime, input.deviceTimeZone),
  }));
}

function countRemindersPerDay(input: NotificationPlanInput): number {
  const enabledPrayers = input.prayerSettings ? listRemindedPrayers(input.reminderSettings) : [];
  const dailyTimes = [input.checkInReminderTime, input.hardestHourReminderTime].filter(Boolean);
  return enabledPrayers.length + dailyTimes.length;
}

/**
 * Plans every scheduled notification of the app, in order, for as many whole days as the limit
 * allows. Ids depend only on the kind and the date, which makes rescheduling idempotent.
 */
export function planNotifications(input: NotificationPlanInput): PlannedNotification[] {
  const remindersPerDay = countRemindersPerDay(input);
  if (remindersPerDay === 0) return [];
  const dayCount = Math.floor(MAX_PENDING_NOTIFICATIONS / remindersPerDay);
  const checkedInDates = new Set(input.checkIns.map(({ localDate }) => localDate));

  return [
    ...listPrayerReminders(input, dayCount),
    ...listDailyReminders('checkIn', input, dayCount).filter(
      ({ localDate }) => !checkedInDates.has(localDate),
    ),
    ...listDailyReminders('hardestHour', input, dayCount),
  ]
    .filter(({ triggerAt }) => triggerAt > input.now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, dayCount * remindersPerDay)
    .map((reminder, index, plan) => ({ ...reminder, isLast: index === plan.length - 1 }));
}

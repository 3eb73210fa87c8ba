import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import { planNotifications } from '@/domain/notification-plan';
import { getDeviceTimeZone } from '@/services/device-calendar';
import { createListSelector } from '@/store/create-list-selector';
import { defineDeviceValue, selectDeviceValue, setDeviceValue } from '@/store/device-value';
import { selectProfile } from '@/store/records/profile.selectors';
import { selectCheckIns, selectReminderSettings } from '@/store/records/records.selectors';
import type { AppThunk, RootState } from '@/store/store-types';

import { extendedPauseDate } from './extended-pause-date';
import { toScheduledNotification } from './notification-content';
import { selectPrayerSettings } from './prayer-location';

const notificationStatusSchema = z.enum(['ready', 'requestable', 'denied', 'inexact', 'failed']);

/** The outcome of the latest rescheduling. `inexact` means that Android may deliver reminders late. */
export type NotificationStatus = z.infer<typeof notificationStatusSchema>;

export const notificationStatus = defineDeviceValue({
  key: 'notificationStatus',
  scope: 'device',
  schema: notificationStatusSchema,
  defaultValue: 'ready',
});

const wasPermissionRequested = defineDeviceValue({
  key: 'wasNotificationPermissionRequested',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
});

/** Yesterday, today and, after a flight west, tomorrow. */
const RELEVANT_CHECK_IN_COUNT = 3;

const selectLatestCheckIns = createListSelector([selectCheckIns], (checkIns) =>
  checkIns.slice(-RELEVANT_CHECK_IN_COUNT),
);

/** Everything in the store that the plan depends on. Null while no user is signed in. */
export const selectNotificationSettings = createSelector(
  [
    selectProfile,
    selectPrayerSettings,
    selectReminderSettings,
    selectLatestCheckIns,
    (state: RootState) => selectDeviceValue(state, extendedPauseDate),
  ],
  (profile, prayerSettings, reminderSettings, checkIns, pauseDate) =>
    profile && {
      prayerSettings,
      reminderSettings,
      checkIns,
      extendedPauseDate: pauseDate,
      checkInReminderTime: profile.checkInReminderTime,
      hardestHourReminderTime: profile.hardestHourReminderTime,
    },
);

/** Resolves to null when no user is signed in; pending notifications then stay as they are. */
function submitPlan(): AppThunk<Promise<NotificationStatus | null>> {
  return async (_dispatch, getState, { reminders }) => {
    const permission = await reminders.getPermission();
    // Read after the await, so that a concurrent sign-out or settings change is not overwritten.
    const settings = selectNotificationSettings(getState());
    if (!settings) return null;
    if (permission !== 'granted') return permission;

    const plan = planNotifications({ ...settings, now: new Date(), deviceTimeZone: getDeviceTimeZone() });
    await reminders.replaceScheduled(plan.map(toScheduledNotification));
    return reminders.canScheduleExactAlarms() ? 'ready' : 'inexact';
  };
}

/** Idempotent. A failure is reported through `notificationStatus`, so the promise never rejects. */
export function rescheduleNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const status = await dispatch(submitPlan()).catch((): NotificationStatus => 'failed');
    if (status === null || status === selectDeviceValue(getState(), notificationStatus)) return;
    await dispatch(setDeviceValue(notificationStatus, status));
  };
}

/** Shows the system's prompt if it can still be shown, and resolves to whether notifications are allowed. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { reminders }) => {
    // After a failed prompt, rescheduling reports the actual permission through `notificationStatus`.
    const permission = await reminders.requestPermission().catch(() => null);
    await dispatch(setDeviceValue(wasPermissionRequested, true));
    await dispatch(rescheduleNotifications());
    return permission === 'granted';
  };
}

/** Prompts once per device; later requests come only from the user. */
export function requestInitialPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectDeviceValue(getState(), wasPermissionRequested))
      await dispatch(requestNotificationPermission());
  };
}

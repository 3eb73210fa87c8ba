import { useEffect } from 'react';

import {
  requestInitialPermission,
  rescheduleNotifications,
  selectNotificationSettings,
} from '@/store/prayer/reschedule-notifications';

import { useIsAppActive } from './use-is-app-active';
import { useAppDispatch, useAppSelector } from './use-store';
import { useTimeZone } from './use-time-zone';

/** Merges a run of stepper taps into one update, and keeps planning out of the first frame. */
const DEBOUNCE_MS = 300;

/** Reschedules on foreground and when the time zone, the location or a setting changes. */
export function useNotificationScheduling(): void {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectNotificationSettings);
  const timeZone = useTimeZone();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    void dispatch(requestInitialPermission());
  }, [dispatch]);

  useEffect(() => {
    const reschedule = (): void => void dispatch(rescheduleNotifications());
    // Timers are suspended in the background, where a pending change would never be applied.
    if (!isAppActive) return reschedule();
    const timer = setTimeout(reschedule, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isAppActive, settings, timeZone]);
}

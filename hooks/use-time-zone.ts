import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatLocalTime, getLocalTime } from '@/domain/local-date';
import { getDeviceTimeZone, getUses24HourClock } from '@/services/device-calendar';

// expo-localization emits no event for a time zone change on Android.
function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The device's IANA time zone, read again on each render and foreground transition. */
export function useTimeZone(): string {
  return useSyncExternalStore(subscribeToAppState, getDeviceTimeZone);
}

export function useUses24HourClock(): boolean {
  return useSyncExternalStore(subscribeToAppState, getUses24HourClock);
}

/** Formats a time of day in the device's clock style; `timeZone` defaults to the device's. */
export function useFormatTime(): (instant: Date, timeZone?: string) => string {
  const deviceTimeZone = useTimeZone();
  const uses24HourClock = useUses24HourClock();
  return useCallback(
    (instant, timeZone = deviceTimeZone) => formatLocalTime(getLocalTime(instant, timeZone), uses24HourClock),
    [deviceTimeZone, uses24HourClock],
  );
}

import { useSyncExternalStore } from 'react';

import { subscribeToAppState } from '@/services/app-state';
import { getDeviceTimeZone } from '@/services/device-calendar';

/** The device's IANA time zone, read again on each render and foreground transition. */
export function useTimeZone(): string {
  // expo-localization emits no event for a time zone change on Android.
  return useSyncExternalStore(subscribeToAppState, getDeviceTimeZone);
}

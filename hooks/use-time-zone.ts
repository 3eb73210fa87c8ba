import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDeviceTimeZone } from '@/services/device-calendar';

// expo-localization emits no event for a time zone change on Android.
function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The device's IANA time zone, read again on each render and foreground transition. */
export function useTimeZone(): string {
  return useSyncExternalStore(subscribeToAppState, getDeviceTimeZone);
}

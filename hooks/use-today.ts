import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type LocalDate } from '@/domain/local-date';
import { getDeviceTimeZone } from '@/services/device-calendar';

function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function notifyEachMinute(): void {
    timer = setTimeout(notifyEachMinute, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    onChange();
  }
  notifyEachMinute();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function getToday(): LocalDate {
  return getLocalDate(new Date(), getDeviceTimeZone());
}

/** The device's calendar date. Unlike `useNow`, it causes a render only when the date changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

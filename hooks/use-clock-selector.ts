import { useSyncExternalStore } from 'react';

import { subscribeToClock } from '@/services/clock';

/** Derives a primitive from the current time. Unlike `useNow`, it re-renders only when that value changes. */
export function useClockSelector<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(new Date()));
}

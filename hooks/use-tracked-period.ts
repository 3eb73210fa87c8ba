import { useMemo } from 'react';

import { getTrackedPeriod, type TrackedPeriod } from '@/domain/progress';

import { useNow } from './use-now';
import { useStreaks } from './use-streaks';
import { useTimeZone } from './use-time-zone';

export function useTrackedPeriod(): TrackedPeriod {
  const streaks = useStreaks();
  const now = useNow();
  const timeZone = useTimeZone();
  return useMemo(() => getTrackedPeriod(streaks, now, timeZone), [streaks, now, timeZone]);
}

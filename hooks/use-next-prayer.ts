import { useMemo } from 'react';

import type { PrayerSettings } from '@/domain/prayer-settings';
import { findNextPrayer, type PrayerOccurrence } from '@/domain/prayer-times';

import { useNow } from './use-now';

/** Re-renders the calling component once a minute. */
export function useNextPrayer(settings: PrayerSettings): { nextPrayer: PrayerOccurrence; now: Date } {
  const now = useNow();
  return useMemo(() => ({ nextPrayer: findNextPrayer(now, settings), now }), [now, settings]);
}

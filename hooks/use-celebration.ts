import { z } from 'zod';

import { findMilestoneToCelebrate } from '@/domain/milestone-status';
import { getAwardKey, type MilestoneDays } from '@/domain/milestones';
import { defineDeviceValue } from '@/store/device-value';

import { useClockSelector } from './use-clock-selector';
import { useDeviceValue } from './use-device-value';
import { useCurrentStreak } from './use-streaks';

/** More than one key is kept, because removing a relapse reopens an earlier streak. */
const MAX_STORED_KEY_COUNT = 20;

const celebratedAwardKeys = defineDeviceValue({
  key: 'celebratedAwardKeys',
  scope: 'user',
  schema: z.array(z.string()),
  defaultValue: [],
});

export function useCelebration(): { days: MilestoneDays; dismiss: () => void } | null {
  const streak = useCurrentStreak();
  const [awardKeys, setAwardKeys] = useDeviceValue(celebratedAwardKeys);
  const days = useClockSelector((now) => streak && findMilestoneToCelebrate(streak, awardKeys, now));
  if (streak === null || days === null) return null;

  const awardKey = getAwardKey({ streakId: streak.id, days });
  return { days, dismiss: () => void setAwardKeys([...awardKeys, awardKey].slice(-MAX_STORED_KEY_COUNT)) };
}

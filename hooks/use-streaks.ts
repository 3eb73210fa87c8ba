import { useMemo } from 'react';

import { grantDueAwards, type MilestoneAward } from '@/domain/milestones';
import type { Streak } from '@/domain/streaks';
import { selectCurrentStreak, selectStreakHistory, selectStreaks } from '@/store/records/streaks.selectors';

import { useAppSelector } from './use-store';

/** Ordered from the first streak to the open one. */
export function useStreaks(): Streak[] {
  return useAppSelector(selectStreaks);
}

export function useCurrentStreak(): Streak | null {
  return useAppSelector(selectCurrentStreak);
}

/** Oldest first. Includes the awards that are due at `now` and that the server has not granted yet. */
export function useAwards(now: Date): MilestoneAward[] {
  const { streaks, awards } = useAppSelector(selectStreakHistory);
  return useMemo(
    () =>
      grantDueAwards(streaks, awards, now).sort(
        (left, right) => Date.parse(left.earnedAt) - Date.parse(right.earnedAt),
      ),
    [streaks, awards, now],
  );
}

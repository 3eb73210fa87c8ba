import { millisecondsInDay } from 'date-fns/constants';

import { computeElapsedMs, computeStreakDays, computeStreakLength, type Streak } from './streaks';

export const MILESTONE_DAYS = [1, 7, 30, 60, 90, 180, 365] as const;

export type MilestoneDays = (typeof MILESTONE_DAYS)[number];

/** `streakId` and `days` identify an award, so one computed offline equals the one that the server grants. */
export interface MilestoneAward {
  streakId: string;
  days: number;
  earnedAt: string;
}

export interface NextMilestone {
  days: MilestoneDays;
  remainingDays: number;
  /** Elapsed fraction of `days`, from 0 to 1. */
  progress: number;
}

/** Returns null once the streak has passed the last milestone. */
export function findNextMilestone(startAt: Date, now: Date): NextMilestone | null {
  const streakDays = computeStreakDays(startAt, now);
  const days = MILESTONE_DAYS.find((milestoneDays) => milestoneDays > streakDays);
  if (days === undefined) return null;
  return {
    days,
    remainingDays: days - streakDays,
    progress: computeElapsedMs(startAt, now) / (days * millisecondsInDay),
  };
}

export function createAward(streak: Streak, days: number): MilestoneAward {
  const earnedAt = new Date(Date.parse(streak.startAt) + days * millisecondsInDay);
  return { streakId: streak.id, days, earnedAt: earnedAt.toISOString() };
}

export function getAwardKey(award: Pick<MilestoneAward, 'streakId' | 'days'>): string {
  return `${award.streakId}:${award.days}`;
}

/**
 * Returns `awards` followed by those that `streaks` have reached at `now` and that `awards` lacks.
 * Omits an award that a corrected relapse has moved after `now`.
 */
export function grantDueAwards(
  streaks: readonly Streak[],
  awards: readonly MilestoneAward[],
  now: Date,
): MilestoneAward[] {
  const grantedKeys = new Set(awards.map(getAwardKey));
  const dueAwards = streaks.flatMap((streak) => {
    const streakDays = computeStreakLength(streak, now);
    return MILESTONE_DAYS.filter(
      (days) => days <= streakDays && !grantedKeys.has(getAwardKey({ streakId: streak.id, days })),
    ).map((days) => createAward(streak, days));
  });
  return [...awards.filter(({ earnedAt }) => Date.parse(earnedAt) <= now.getTime()), ...dueAwards];
}

import { getAwardKey, MILESTONE_DAYS, type MilestoneAward, type MilestoneDays } from './milestones';
import { computeStreakLength, type Streak } from './streaks';

const CELEBRATION_WINDOW_DAYS = 7;

export interface MilestoneStatus {
  days: MilestoneDays;
  /** One instant per award, oldest first. Empty while the milestone is locked. */
  earnedTimes: string[];
  /** The days that the current streak still needs. */
  remainingDays: number;
}

/** `awards` is oldest first. */
export function listEarnedTimes(awards: readonly MilestoneAward[], days: number): string[] {
  return awards.filter((award) => award.days === days).map(({ earnedAt }) => earnedAt);
}

export function listMilestoneStatuses(
  awards: readonly MilestoneAward[],
  streakDays: number,
): MilestoneStatus[] {
  return MILESTONE_DAYS.map((days) => ({
    days,
    earnedTimes: listEarnedTimes(awards, days),
    remainingDays: Math.max(0, days - streakDays),
  }));
}

/**
 * Considers only the latest milestone of the open streak, and only while it is recent, so that a new
 * device or a backdated start never replays earlier ones.
 */
export function findMilestoneToCelebrate(
  streak: Streak,
  celebratedAwardKeys: readonly string[],
  now: Date,
): MilestoneDays | null {
  const streakDays = computeStreakLength(streak, now);
  const days = MILESTONE_DAYS.filter((milestoneDays) => milestoneDays <= streakDays).at(-1);
  if (days === undefined || streakDays - days >= CELEBRATION_WINDOW_DAYS) return null;
  return celebratedAwardKeys.includes(getAwardKey({ streakId: streak.id, days })) ? null : days;
}

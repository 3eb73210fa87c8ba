import { addLocalDays, getLocalDate, type LocalDate } from './local-date';
import { listRelapses, type Relapse } from './streak-history';
import { computeStreakDays, type Streak } from './streaks';

const RECENT_DAY_COUNT = 90;

export type DayStatus = 'clean' | 'relapse' | 'untracked';

/** The streak history as calendar dates in one time zone. */
export interface TrackedPeriod {
  firstDate: LocalDate;
  today: LocalDate;
  /** Whole 24-hour periods since the first start. */
  elapsedDays: number;
  relapseDates: ReadonlySet<LocalDate>;
}

export interface PastStreak {
  startAt: string;
  /** The relapse that ended the streak. */
  relapse: Relapse;
}

export function getTrackedPeriod(streaks: readonly Streak[], now: Date, timeZone: string): TrackedPeriod {
  const firstStartAt = new Date(streaks[0]?.startAt ?? now);
  return {
    firstDate: getLocalDate(firstStartAt, timeZone),
    today: getLocalDate(now, timeZone),
    elapsedDays: computeStreakDays(firstStartAt, now),
    relapseDates: new Set(
      listRelapses(streaks).map(({ occurredAt }) => getLocalDate(new Date(occurredAt), timeZone)),
    ),
  };
}

export function getDayStatus(period: TrackedPeriod, localDate: LocalDate): DayStatus {
  if (localDate < period.firstDate || localDate > period.today) return 'untracked';
  return period.relapseDates.has(localDate) ? 'relapse' : 'clean';
}

/** Counts the dates without a relapse among the last 90, or among fewer for a shorter history. */
export function countRecentCleanDays(period: TrackedPeriod): { cleanDayCount: number; dayCount: number } {
  const dayCount = Math.min(RECENT_DAY_COUNT, period.elapsedDays);
  const dates = Array.from({ length: dayCount }, (_, index) => addLocalDays(period.today, -index));
  return { cleanDayCount: dates.filter((date) => !period.relapseDates.has(date)).length, dayCount };
}

/** Newest first. */
export function listPastStreaks(streaks: readonly Streak[]): PastStreak[] {
  const relapses = listRelapses(streaks);
  return streaks
    .flatMap(({ startAt }, index) => {
      const relapse = relapses[index];
      return relapse ? [{ startAt, relapse }] : [];
    })
    .reverse();
}

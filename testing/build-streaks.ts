import { buildStreak } from './record-builders';

/** Builds consecutive streaks: the first start, then one start per relapse. */
export function buildStreaks(startTimes: string[], endNote: string | null = null) {
  return startTimes.map((startAt, index) => {
    const endAt = startTimes[index + 1] ?? null;
    return buildStreak({ startAt, endAt, endNote: endAt && endNote });
  });
}

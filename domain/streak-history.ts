import { createAward, getAwardKey, type MilestoneAward } from './milestones';
import type { Streak } from './streaks';

export interface Relapse {
  id: string;
  occurredAt: string;
  note: string | null;
}

/** `streaks` is ordered from the first to the open one. */
export interface StreakHistory {
  streaks: Streak[];
  awards: MilestoneAward[];
}

/** A streak of zero length shares its start with the next one, so the end breaks the tie. */
export function sortStreaks(streaks: readonly Streak[]): Streak[] {
  const getEndMs = (streak: Streak): number =>
    streak.endAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(streak.endAt);
  return [...streaks].sort(
    (left, right) =>
      Date.parse(left.startAt) - Date.parse(right.startAt) ||
      getEndMs(left) - getEndMs(right) ||
      (left.id < right.id ? -1 : 1),
  );
}

export function listRelapses(streaks: readonly Streak[]): Relapse[] {
  return streaks
    .slice(1)
    .map(({ id, startAt }, index) => ({ id, occurredAt: startAt, note: streaks[index]?.endNote ?? null }));
}

function buildStreaks(firstStreak: Pick<Streak, 'id' | 'startAt'>, relapses: readonly Relapse[]): Streak[] {
  const sortedRelapses = [...relapses].sort(
    (left, right) =>
      Date.parse(left.occurredAt) - Date.parse(right.occurredAt) || (left.id < right.id ? -1 : 1),
  );
  const starts = [firstStreak, ...sortedRelapses.map(({ id, occurredAt }) => ({ id, startAt: occurredAt }))];
  return starts.map(({ id, startAt }, index) => ({
    id,
    startAt,
    endAt: sortedRelapses[index]?.occurredAt ?? null,
    endNote: sortedRelapses[index]?.note ?? null,
  }));
}

/** Gives the awards of `sourceStreakId` to `target`, dated from its start, with one award per milestone. */
function transferAwards(awards: MilestoneAward[], sourceStreakId: string, target: Streak): MilestoneAward[] {
  const transferredAwards = awards.map((award) =>
    award.streakId === sourceStreakId ? createAward(target, award.days) : award,
  );
  return [...new Map(transferredAwards.map((award) => [getAwardKey(award), award])).values()];
}

export function isRelapseTimeValid(streaks: readonly Streak[], occurredAt: Date): boolean {
  const [firstStreak] = streaks;
  return firstStreak === undefined || occurredAt.getTime() >= Date.parse(firstStreak.startAt);
}

export function isStreakStartValid(streaks: readonly Streak[], startAt: Date): boolean {
  const firstRelapseAt = streaks[0]?.endAt ?? null;
  return firstRelapseAt === null || startAt.getTime() <= Date.parse(firstRelapseAt);
}

/** Inserts `relapse`, or moves it when its id exists. A relapse before the first start changes nothing. */
export function applyRelapse(history: StreakHistory, relapse: Relapse): StreakHistory {
  const [firstStreak] = history.streaks;
  const startedStreak = { id: relapse.id, startAt: relapse.occurredAt, endAt: null, endNote: null };
  if (firstStreak === undefined) return { ...history, streaks: [startedStreak] };
  if (!isRelapseTimeValid(history.streaks, new Date(relapse.occurredAt))) return history;
  const otherRelapses = listRelapses(history.streaks).filter(({ id }) => id !== relapse.id);
  return {
    streaks: buildStreaks(firstStreak, [...otherRelapses, relapse]),
    awards: transferAwards(history.awards, relapse.id, startedStreak),
  };
}

export function previewRelapse(streaks: Streak[], occurredAt: Date): Streak[] {
  const relapse = { id: 'preview', occurredAt: occurredAt.toISOString(), note: null };
  return applyRelapse({ streaks, awards: [] }, relapse).streaks;
}

/** Merges the streak that `relapseId` started into the streak before it. */
export function applyRelapseDeletion(history: StreakHistory, relapseId: string): StreakHistory {
  const [firstStreak] = history.streaks;
  const previousStreak = history.streaks[history.streaks.findIndex(({ id }) => id === relapseId) - 1];
  if (firstStreak === undefined || previousStreak === undefined) return history;
  const otherRelapses = listRelapses(history.streaks).filter(({ id }) => id !== relapseId);
  return {
    streaks: buildStreaks(firstStreak, otherRelapses),
    awards: transferAwards(history.awards, relapseId, previousStreak),
  };
}

/** Drops the first streak's awards; `grantDueAwards` grants those that the corrected start has reached. */
export function applyStreakStart(history: StreakHistory, startAt: string): StreakHistory {
  const [firstStreak, ...laterStreaks] = history.streaks;
  if (firstStreak === undefined || !isStreakStartValid(history.streaks, new Date(startAt))) return history;
  if (Date.parse(startAt) === Date.parse(firstStreak.startAt)) return history;
  return {
    streaks: [{ ...firstStreak, startAt }, ...laterStreaks],
    awards: history.awards.filter((award) => award.streakId !== firstStreak.id),
  };
}

import { millisecondsInDay } from 'date-fns/constants';

import { computeElapsedMs } from './streaks';

interface Encouragement {
  presetKey: string;
  isOwn: boolean;
  at: string;
}

/** Rounds to the nearest day, so a device clock that lags the server's does not add one. */
export function countRemainingRequestDays(expiresAt: Date, now: Date): number {
  return Math.max(1, Math.round(computeElapsedMs(now, expiresAt) / millisecondsInDay));
}

/** True for a day after the partner's request, until the user sends anything. `encouragements` is newest first. */
export function hasUnansweredSupportRequest(encouragements: readonly Encouragement[], now: Date): boolean {
  const latest = encouragements.find(({ isOwn, presetKey }) => isOwn || presetKey === 'support_request');
  return (
    latest !== undefined && !latest.isOwn && computeElapsedMs(new Date(latest.at), now) < millisecondsInDay
  );
}

import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

export const PIN_LENGTH = 6;
export const LOCK_TIMEOUT_MINUTES = [0, 1, 5, 15] as const;

/** Indexed by the number of consecutive wrong PINs. The last delay repeats. */
const RETRY_DELAY_MINUTES = [0, 0, 0, 0, 0, 0.5, 1, 5, 15, 30];
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export const appLockSchema = z.object({
  pinHash: z.string(),
  /** Null when an email sign-in restored the lock, and no code has been typed on this device since. */
  recoveryCodeHash: z.string().nullable(),
  timeoutMinutes: z.number(),
  usesBiometrics: z.boolean(),
  failedAttemptCount: z.number(),
  /** A duration and not a deadline, so that moving the phone's clock does not shorten it. */
  remainingDelayMs: z.number(),
});

export type AppLock = z.infer<typeof appLockSchema>;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export function computePinDelayMs(failedAttemptCount: number): number {
  const index = Math.min(failedAttemptCount, RETRY_DELAY_MINUTES.length - 1);
  return (RETRY_DELAY_MINUTES[index] ?? 0) * millisecondsInMinute;
}

/** Needs both clocks: the wall clock can be set back, and the monotonic one stops while the phone sleeps. */
export function hasTimeoutElapsed(start: ClockReading, end: ClockReading, timeoutMinutes: number): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return (
    wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMinutes * millisecondsInMinute
  );
}

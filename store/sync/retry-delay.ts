const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. `jitter`, from 0 to 1, spreads the devices that lost the server at the same moment. */
export function computeRetryDelayMs(failureCount: number, jitter: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + jitter)) / 2;
}

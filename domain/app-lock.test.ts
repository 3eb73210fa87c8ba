import { computePinDelayMs, hasTimeoutElapsed } from './app-lock';

it('increases the delay from the fifth failed attempt, up to 30 minutes', () => {
  const delaySeconds = [4, 5, 6, 7, 8, 9, 100].map((count) => computePinDelayMs(count) / 1000);

  expect(delaySeconds).toEqual([0, 30, 60, 300, 900, 1800, 1800]);
});

it.each([
  ['stays unlocked within the timeout', 59_000, 59_000, false],
  ['locks at the timeout', 60_000, 60_000, true],
  ['locks after the phone slept, which stops the monotonic clock', 3_600_000, 5000, true],
  ['locks when the clock was set back to before the app was left', -1000, 5000, true],
  ['locks when the clock was set back to within the timeout', 10_000, 40_000, true],
])('%s', (_name, wallMs, monotonicMs, expected) => {
  expect(hasTimeoutElapsed({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs }, 1)).toBe(expected);
});

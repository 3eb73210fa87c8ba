import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useMemo, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useIsAppActive } from './use-is-app-active';

export interface Stopwatch {
  isRunning: boolean;
  getElapsedMs: () => number;
}

/** Measures the time spent unpaused in the foreground. It does not re-render as time passes. */
export function useStopwatch(isPaused = false): Stopwatch {
  const isRunning = useIsAppActive() && !isPaused;
  const accumulatedMs = useRef(0);
  const resumedAtMs = useRef<number | null>(null);

  useEffect(() => {
    if (!isRunning) return undefined;
    const startMs = Date.now();
    resumedAtMs.current = startMs;
    return () => {
      accumulatedMs.current += Date.now() - startMs;
      resumedAtMs.current = null;
    };
  }, [isRunning]);

  return useMemo(
    () => ({
      isRunning,
      getElapsedMs: () =>
        accumulatedMs.current + (resumedAtMs.current === null ? 0 : Date.now() - resumedAtMs.current),
    }),
    [isRunning],
  );
}

/** Re-renders the caller once a second; call it in the component that shows the time. */
export function useElapsedSeconds({ isRunning, getElapsedMs }: Stopwatch): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor(getElapsedMs() / millisecondsInSecond)),
      100,
    );
    return () => clearInterval(timer);
  }, [isRunning, getElapsedMs]);

  return elapsedSeconds;
}

/** Mirrors the elapsed milliseconds on the UI thread. The value stays at 0 under reduced motion. */
export function useAnimationClock({ isRunning, getElapsedMs }: Stopwatch): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const clockMs = useSharedValue(0);

  useEffect(() => {
    if (!isRunning || isMotionReduced) return undefined;
    const elapsedMs = getElapsedMs();
    clockMs.set(elapsedMs);
    clockMs.set(
      withTiming(elapsedMs + millisecondsInHour, { duration: millisecondsInHour, easing: Easing.linear }),
    );
    return () => cancelAnimation(clockMs);
  }, [clockMs, getElapsedMs, isMotionReduced, isRunning]);

  return clockMs;
}

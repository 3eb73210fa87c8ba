import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';

import { selectRemainingDelayMs } from '@/store/app-lock/app-lock.slice';
import { reduceRetryDelay } from '@/store/app-lock/verify-user';

import { useAppDispatch, useAppSelector } from './use-store';

/** Counts down the delay that follows wrong PINs, on the monotonic clock. Mounted once. */
export function useRetryDelayCountdown(): void {
  const dispatch = useAppDispatch();
  const isDelayed = useAppSelector((state) => selectRemainingDelayMs(state) > 0);

  useEffect(() => {
    if (!isDelayed) return undefined;
    let previousMs = performance.now();
    const timer = setInterval(() => {
      const nowMs = performance.now();
      void dispatch(reduceRetryDelay(nowMs - previousMs));
      previousMs = nowMs;
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [dispatch, isDelayed]);
}

import { AppState } from 'react-native';

import { type ClockReading, hasTimeoutElapsed } from '@/domain/app-lock';

import type { AppThunk } from '../store-types';
import { appLocked, selectAppLock } from './app-lock.slice';

/** Runs for the life of the process, because Android can destroy the views and keep the store. */
export function startLockTimeout(): AppThunk {
  return (dispatch, getState) => {
    let leftAt: ClockReading | null = null;
    AppState.addEventListener('change', (appState) => {
      const now = { wallMs: Date.now(), monotonicMs: performance.now() };
      const lock = selectAppLock(getState());
      if (appState === 'background') leftAt ??= now;
      if (lock && leftAt && hasTimeoutElapsed(leftAt, now, lock.timeoutMinutes)) dispatch(appLocked());
      if (appState === 'active') leftAt = null;
    });
  };
}

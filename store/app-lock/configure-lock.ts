import type { AppLock } from '@/domain/app-lock';

import { selectUserId } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { appLockChanged, selectAppLock } from './app-lock.slice';
import { readAppLock, writeAppLock } from './lock-storage';
import { hashSecret } from './secret-hash';

export const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, remainingDelayMs: 0 };

/** Rejects, and changes nothing, when the secure store refuses the write. */
function replaceAppLock(buildLock: (current: AppLock | null) => AppLock | null): AppThunk<Promise<void>> {
  return (dispatch, getState, { secureStorage, storageQueue }) =>
    storageQueue(async () => {
      const userId = selectUserId(getState());
      if (userId === null) return;
      const lock = buildLock(selectAppLock(getState()));
      await writeAppLock(secureStorage, userId, lock);
      dispatch(appLockChanged(lock));
    });
}

export function enableAppLock(pin: string, recoveryCode: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const lock = {
      pinHash: await hashSecret(pin),
      recoveryCodeHash: await hashSecret(recoveryCode),
      timeoutMinutes: 1,
      usesBiometrics: false,
      ...NO_FAILED_ATTEMPTS,
    };
    await dispatch(replaceAppLock(() => lock));
  };
}

export function disableAppLock(): AppThunk<Promise<void>> {
  return replaceAppLock(() => null);
}

export function updateAppLock(changes: Partial<AppLock>): AppThunk<Promise<void>> {
  return replaceAppLock((lock) => lock && { ...lock, ...changes });
}

export function changePin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch) =>
    dispatch(updateAppLock({ pinHash: await hashSecret(pin), ...NO_FAILED_ATTEMPTS }));
}

/** Makes `recoveryCode`, which the server has just issued or accepted, the one that resets the PIN. */
export function storeRecoveryCodeHash(userId: string, recoveryCode: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { secureStorage, storageQueue }) =>
    storageQueue(async () => {
      const storedLock = await readAppLock(secureStorage, userId);
      if (storedLock === null) return;
      const lock = { ...storedLock, recoveryCodeHash: await hashSecret(recoveryCode) };
      await writeAppLock(secureStorage, userId, lock);
      if (selectUserId(getState()) === userId) dispatch(appLockChanged(lock));
    });
}

import type { AppLock } from '@/domain/app-lock';

import { enqueueWrite } from '../outbox/enqueue-write';
import { selectUserId } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { appLockChanged, selectAppLock } from './app-lock.slice';
import { readAppLock, writeAppLock } from './lock-storage';
import { hashSecret } from './secret-hash';

export const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, remainingDelayMs: 0 };
const LOCK_DEFAULTS = {
  recoveryCodeHash: null,
  timeoutMinutes: 1,
  usesBiometrics: false,
  ...NO_FAILED_ATTEMPTS,
};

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

/** Works on the secure store, because `userId` may not be signed in yet. */
function replaceStoredLock(
  userId: string,
  buildLock: (stored: AppLock | null) => AppLock | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { secureStorage, storageQueue }) =>
    storageQueue(async () => {
      const lock = buildLock(await readAppLock(secureStorage, userId));
      await writeAppLock(secureStorage, userId, lock);
      if (selectUserId(getState()) === userId) dispatch(appLockChanged(lock));
    });
}

export function enableAppLock(pin: string, recoveryCode: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const pinHash = await hashSecret(pin);
    const recoveryCodeHash = await hashSecret(recoveryCode);
    await dispatch(enqueueWrite({ type: 'putPin', pinHash }));
    await dispatch(replaceAppLock(() => ({ ...LOCK_DEFAULTS, pinHash, recoveryCodeHash })));
  };
}

export function disableAppLock(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(replaceAppLock(() => null));
    await dispatch(enqueueWrite({ type: 'deletePin' }));
  };
}

export function updateAppLock(changes: Partial<AppLock>): AppThunk<Promise<void>> {
  return replaceAppLock((lock) => lock && { ...lock, ...changes });
}

export function changePin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const pinHash = await hashSecret(pin);
    await dispatch(enqueueWrite({ type: 'putPin', pinHash }));
    await dispatch(updateAppLock({ pinHash, ...NO_FAILED_ATTEMPTS }));
  };
}

/** Turns the lock on with `pin`, which the server has just accepted. Stored options are kept. */
export function restoreAppLock(userId: string, pin: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const changes = { pinHash: await hashSecret(pin), ...NO_FAILED_ATTEMPTS };
    await dispatch(replaceStoredLock(userId, (lock) => ({ ...LOCK_DEFAULTS, ...lock, ...changes })));
  };
}

/** Makes `recoveryCode`, which the server has just issued or accepted, the one that resets the PIN offline. */
export function storeRecoveryCodeHash(userId: string, recoveryCode: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const recoveryCodeHash = await hashSecret(recoveryCode);
    await dispatch(replaceStoredLock(userId, (lock) => lock && { ...lock, recoveryCodeHash }));
  };
}

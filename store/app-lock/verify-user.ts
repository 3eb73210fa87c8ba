import { getErrorCode } from '@/api/api-error';
import { i18n } from '@/constants/i18n';
import { type AppLock, computePinDelayMs } from '@/domain/app-lock';
import type { BiometricResult } from '@/services/biometrics.service';

import { checkRecoveryCode } from '../session/recovery-methods';
import { selectUserId } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { appLockChanged, appUnlocked, selectAppLock, selectRemainingDelayMs } from './app-lock.slice';
import { NO_FAILED_ATTEMPTS, updateAppLock } from './configure-lock';
import { writeAppLock } from './lock-storage';
import { hashSecret, matchesHash } from './secret-hash';

export type RecoveryCodeStatus = 'accepted' | 'refused' | 'unverified';

/** Applies in memory first: a failing secure store must neither lift a delay nor refuse the right PIN. */
function updateAttemptState(changes: Partial<AppLock>): AppThunk<Promise<void>> {
  return (dispatch, getState, { secureStorage, storageQueue }) => {
    const lock = selectAppLock(getState());
    dispatch(appLockChanged(lock && { ...lock, ...changes }));
    return storageQueue(async () => {
      const userId = selectUserId(getState());
      if (userId !== null) await writeAppLock(secureStorage, userId, selectAppLock(getState()));
    }).catch(() => undefined);
  };
}

/** Resolves to false without a comparison while a delay is running. */
export function verifyPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const lock = selectAppLock(getState());
    if (lock === null || lock.remainingDelayMs > 0) return false;
    const isCorrect = await matchesHash(pin, lock.pinHash);
    const failedAttemptCount = isCorrect ? 0 : lock.failedAttemptCount + 1;
    const remainingDelayMs = computePinDelayMs(failedAttemptCount);
    await dispatch(updateAttemptState({ failedAttemptCount, remainingDelayMs }));
    return isCorrect;
  };
}

export function reduceRetryDelay(elapsedMs: number): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      updateAttemptState({ remainingDelayMs: Math.max(0, selectRemainingDelayMs(getState()) - elapsedMs) }),
    );
}

/** Asks the server only about a code that this device does not know. `unverified` means it gave no answer. */
export function verifyRecoveryCode(recoveryCode: string): AppThunk<Promise<RecoveryCodeStatus>> {
  return async (dispatch, getState) => {
    const storedHash = selectAppLock(getState())?.recoveryCodeHash;
    if (storedHash && (await matchesHash(recoveryCode, storedHash))) return 'accepted';
    try {
      await dispatch(checkRecoveryCode(recoveryCode));
    } catch (error) {
      return getErrorCode(error) === 'invalid_recovery_code' ? 'refused' : 'unverified';
    }
    await dispatch(updateAppLock({ recoveryCodeHash: await hashSecret(recoveryCode) }));
    return 'accepted';
  };
}

export function unlockWithBiometrics(): AppThunk<Promise<BiometricResult>> {
  return async (dispatch, getState, { biometrics }) => {
    if (!selectAppLock(getState())?.usesBiometrics) return 'refused';
    const result = await biometrics.authenticate(i18n.t('privacy.lock.biometrics.prompt'));
    if (result === 'enrollmentChanged') await dispatch(updateAttemptState({ usesBiometrics: false }));
    if (result === 'accepted') {
      dispatch(appUnlocked());
      await dispatch(updateAttemptState(NO_FAILED_ATTEMPTS));
    }
    return result;
  };
}

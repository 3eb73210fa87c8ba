import { getErrorCode, getErrorStatus } from '@/api/api-error';
import { generatedApi } from '@/api/endpoints.generated';
import type { EmailCredentials } from '@/domain/sign-in-codes';
import { getDeviceName } from '@/services/device-name';

import { selectHasAppLock } from '../app-lock/app-lock.slice';
import { restoreAppLock, storeRecoveryCodeHash } from '../app-lock/configure-lock';
import { callEndpoint } from '../call-endpoint';
import { setDeviceValue } from '../device-value';
import { isLockOfferPending } from '../privacy/privacy-preferences';
import type { AppThunk } from '../store-types';
import { ACCOUNT_DELETED_CODE, eraseDeviceData } from './end-session';
import { startSession } from './start-session';
import { updateCredentials } from './update-credentials';

const { endpoints } = generatedApi;

export function signUpAnonymously(birthYear: number): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const anonymousSignUpRequest = { birthYear, deviceName: getDeviceName() };
    const session = await dispatch(callEndpoint(endpoints.signUpAnonymously, { anonymousSignUpRequest }));
    await dispatch(startSession(session));
  };
}

export function signInWithDeviceToken(deviceToken: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const deviceSignInRequest = { deviceToken };
      const session = await dispatch(callEndpoint(endpoints.signInWithDeviceToken, { deviceSignInRequest }));
      await dispatch(startSession(session));
    } catch (error) {
      if (getErrorCode(error) === ACCOUNT_DELETED_CODE) await dispatch(eraseDeviceData());
      else if (getErrorStatus(error) === 401) await dispatch(updateCredentials(null, { deviceToken: null }));
      throw error;
    }
  };
}

/** Rejects with `birth_year_required` for an unknown address, and `pin_required` for an account with a PIN. */
export function signInWithEmail(
  credentials: EmailCredentials & { birthYear?: number; pin?: string },
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { pin } = credentials;
    const emailSignInRequest = { ...credentials, deviceName: getDeviceName() };
    const session = await dispatch(callEndpoint(endpoints.signInWithEmail, { emailSignInRequest }));
    if (pin !== undefined) await dispatch(restoreAppLock(session.userId, pin));
    await dispatch(startSession(session, { isPinVerified: pin !== undefined }));
  };
}

export function signInWithRecoveryCode(recoveryCode: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const recoverySignInRequest = { recoveryCode, deviceName: getDeviceName() };
    const session = await dispatch(callEndpoint(endpoints.signInWithRecoveryCode, { recoverySignInRequest }));
    await dispatch(storeRecoveryCodeHash(session.userId, recoveryCode));
    await dispatch(startSession(session));
    if (!selectHasAppLock(getState())) await dispatch(setDeviceValue(isLockOfferPending, true));
  };
}

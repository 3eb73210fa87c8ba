import { getErrorCode, getErrorStatus } from '@/api/api-error';
import { generatedApi } from '@/api/endpoints.generated';
import type { EmailCredentials } from '@/domain/sign-in-codes';
import { getDeviceName } from '@/services/device-name';

import { storeRecoveryCodeHash } from '../app-lock/configure-lock';
import { callEndpoint } from '../call-endpoint';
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

/** Creates an account for an unknown address, which needs `birthYear`. */
export function signInWithEmail(credentials: EmailCredentials, birthYear?: number): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const emailSignInRequest = { ...credentials, birthYear, deviceName: getDeviceName() };
    const session = await dispatch(callEndpoint(endpoints.signInWithEmail, { emailSignInRequest }));
    await dispatch(startSession(session));
  };
}

export function signInWithRecoveryCode(recoveryCode: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const recoverySignInRequest = { recoveryCode, deviceName: getDeviceName() };
    const session = await dispatch(callEndpoint(endpoints.signInWithRecoveryCode, { recoverySignInRequest }));
    await dispatch(storeRecoveryCodeHash(session.userId, recoveryCode));
    await dispatch(startSession(session));
  };
}

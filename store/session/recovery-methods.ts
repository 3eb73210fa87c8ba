import { getErrorCode } from '@/api/api-error';
import { generatedApi } from '@/api/endpoints.generated';
import { type EmailCredentials, normalizeRecoveryCode } from '@/domain/sign-in-codes';

import { storeRecoveryCodeHash } from '../app-lock/configure-lock';
import { callEndpoint } from '../call-endpoint';
import type { AppThunk } from '../store-types';
import { syncRequested } from '../sync/start-sync-scheduler';
import { selectUserId } from './session.selectors';

const { endpoints } = generatedApi;

export function requestEmailCode(email: string): AppThunk<Promise<unknown>> {
  return callEndpoint(endpoints.requestEmailCode, { emailCodeRequest: { email } });
}

/** `emailInUse` changes nothing and leaves the code valid, so that it can still sign in to the other account. */
export function attachEmail(credentials: EmailCredentials): AppThunk<Promise<'attached' | 'emailInUse'>> {
  return async (dispatch) => {
    try {
      await dispatch(callEndpoint(endpoints.attachEmail, { emailAttachmentRequest: credentials }));
    } catch (error) {
      if (getErrorCode(error) === 'email_in_use') return 'emailInUse';
      throw error;
    }
    dispatch(syncRequested());
    return 'attached';
  };
}

/** Rejects unless `recoveryCode` is the account's current code. */
export function checkRecoveryCode(recoveryCode: string): AppThunk<Promise<unknown>> {
  return callEndpoint(endpoints.checkRecoveryCode, { recoveryCodeCheckRequest: { recoveryCode } });
}

/** Replaces any earlier recovery code. */
export function createRecoveryCode(): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const { recoveryCode } = await dispatch(callEndpoint(endpoints.createRecoveryCode, undefined));
    if (userId !== null) await dispatch(storeRecoveryCodeHash(userId, normalizeRecoveryCode(recoveryCode)));
    dispatch(syncRequested());
    return recoveryCode;
  };
}

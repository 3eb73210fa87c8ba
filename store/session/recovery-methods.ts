import { getErrorCode } from '@/api/api-error';
import { generatedApi } from '@/api/endpoints.generated';
import type { EmailCredentials } from '@/domain/sign-in-codes';

import { callEndpoint } from '../call-endpoint';
import type { AppThunk } from '../store-types';
import { syncRequested } from '../sync/start-sync-scheduler';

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

/** Replaces any earlier recovery code. */
export function createRecoveryCode(): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const { recoveryCode } = await dispatch(callEndpoint(endpoints.createRecoveryCode, undefined));
    dispatch(syncRequested());
    return recoveryCode;
  };
}

import { millisecondsInDay } from 'date-fns/constants';

import { generatedApi } from '@/api/endpoints.generated';

import { callEndpoint } from '../call-endpoint';
import type { AppThunk } from '../store-types';
import { updateCredentials } from './update-credentials';

const RENEWAL_INTERVAL_MS = millisecondsInDay;

export function renewSessionIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { credentials } = getState().session;
    if (credentials === null || credentials.sessionToken === null) return;
    // The absolute value renews a token that was issued while the device clock was ahead.
    if (Math.abs(Date.now() - credentials.issuedAtMs) < RENEWAL_INTERVAL_MS) return;
    const { sessionToken } = await dispatch(callEndpoint(generatedApi.endpoints.refreshSession, undefined));
    await dispatch(updateCredentials(credentials.sessionToken, { sessionToken, issuedAtMs: Date.now() }));
  };
}

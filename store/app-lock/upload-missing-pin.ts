import { generatedApi } from '@/api/endpoints.generated';

import { callEndpoint } from '../call-endpoint';
import { selectAccount } from '../records/profile.selectors';
import type { AppThunk } from '../store-types';
import { selectAppLock } from './app-lock.slice';

/** An account loses its PIN when another device turns its own lock off, or when a backup is restored. */
export function uploadMissingPin(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    const lock = selectAppLock(getState());
    if (account === null || account.hasPin || lock === null) return;
    await dispatch(callEndpoint(generatedApi.endpoints.putPin, { pinRequest: { pinHash: lock.pinHash } }));
  };
}

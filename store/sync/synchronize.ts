import { getErrorStatus } from '@/api/api-error';

import { uploadMissingPin } from '../app-lock/upload-missing-pin';
import { flushOutbox } from '../outbox/flush-outbox';
import { renewSessionIfDue } from '../session/renew-session';
import type { AppThunk } from '../store-types';
import { pullChanges } from './pull-changes';
import { reuploadRecords } from './reupload-records';

function flushAndPull(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(flushOutbox());
    } catch (error) {
      // An operation that keeps failing on the server must not hide other devices' changes.
      if ((getErrorStatus(error) ?? 0) >= 500) await dispatch(pullChanges());
      throw error;
    }
    const { newSyncEpoch } = await dispatch(pullChanges());
    if (newSyncEpoch === null) return;
    await dispatch(reuploadRecords(newSyncEpoch));
    await dispatch(flushAndPull());
  };
}

/** Runs one sync pass after any that is in progress. Rejects when the pass should be retried. */
export function synchronize(signal?: AbortSignal): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncQueue }) =>
    syncQueue(async () => {
      if (signal?.aborted) return;
      await dispatch(flushAndPull());
      await dispatch(renewSessionIfDue());
      await dispatch(uploadMissingPin());
    });
}

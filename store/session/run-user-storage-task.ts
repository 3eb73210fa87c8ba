import type { AppThunk } from '../store-types';
import { selectSignedInUserId } from './session.selectors';

/** Runs `task` in the storage queue, and skips it when the session has ended by its turn. */
export function runUserStorageTask(task: (userId: string) => Promise<void>): AppThunk<Promise<void>> {
  return (_dispatch, getState, { storageQueue }) =>
    storageQueue(async () => {
      const userId = selectSignedInUserId(getState());
      if (userId !== null) await task(userId);
    });
}

import type { AppThunk } from './store-types';
import { synchronize } from './sync/synchronize';

/** The jobs are independent, so one that fails does not stop the others. */
export function runBackgroundJobs(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(synchronize())]);
  };
}

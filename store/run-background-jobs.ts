import { deliverNotifications } from './community/deliver-notifications';
import { rescheduleNotifications } from './prayer/reschedule-notifications';
import type { AppThunk } from './store-types';
import { synchronize } from './sync/synchronize';

/** Syncs first, because the other jobs read the synced settings. A failed job does not stop the rest. */
export function runBackgroundJobs(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(synchronize())]);
    await Promise.allSettled([dispatch(rescheduleNotifications()), dispatch(deliverNotifications())]);
  };
}

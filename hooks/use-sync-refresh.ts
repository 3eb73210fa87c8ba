import { synchronize } from '@/store/sync/synchronize';

import { usePullToRefresh } from './use-pull-to-refresh';
import { useAppDispatch } from './use-store';

/** Returns the RefreshControl props of a screen that shows synced records. */
export function useSyncRefresh(): ReturnType<typeof usePullToRefresh> {
  const dispatch = useAppDispatch();
  return usePullToRefresh(() => dispatch(synchronize()));
}

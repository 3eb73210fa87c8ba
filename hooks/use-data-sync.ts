import { useEffect } from 'react';

import { selectSignedInUserId } from '@/store/session/session.selectors';
import { connectSocket } from '@/store/sync/connect-socket';
import { startSyncScheduler } from '@/store/sync/start-sync-scheduler';

import { useAppDispatch, useAppSelector } from './use-store';

/** Keeps the device in sync and the socket connected. Mounted once, at the root. */
export function useDataSync(): void {
  const dispatch = useAppDispatch();
  const signedInUserId = useAppSelector(selectSignedInUserId);
  useEffect(() => dispatch(startSyncScheduler()), [dispatch]);
  useEffect(
    () => (signedInUserId === null ? undefined : dispatch(connectSocket())),
    [dispatch, signedInUserId],
  );
}

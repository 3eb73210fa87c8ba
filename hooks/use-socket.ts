import { useMemo } from 'react';

import type { AppSocket } from '@/api/socket';
import { getSocket } from '@/store/sync/connect-socket';

import { useAppDispatch } from './use-store';

/** The app's one socket. `useDataSync` connects it while a user is signed in. */
export function useSocket(): AppSocket {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch(getSocket()), [dispatch]);
}

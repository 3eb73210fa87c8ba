import type { AppSocket } from '@/api/socket';

import { selectSessionToken } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { syncRequested } from './start-sync-scheduler';

const REFUSED_RECONNECT_DELAY_MS = 10_000;

export function getSocket(): AppThunk<AppSocket> {
  return (_dispatch, _getState, { socket }) => socket;
}

/** Returns the function that disconnects. */
export function connectSocket(): AppThunk<() => void> {
  return (dispatch, getState, { socket }) => {
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function requestSync(): void {
      dispatch(syncRequested());
    }

    // Socket.IO retries transport failures but not a refusal. The sync pass learns whether the session ended.
    function handleRefusal(): void {
      if (socket.active) return;
      requestSync();
      reconnectTimer = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
    }

    socket.auth = (provideAuth): void => provideAuth({ token: selectSessionToken(getState()) });
    socket.on('connect', requestSync).on('sync:update', requestSync);
    socket.on('connect_error', handleRefusal).on('disconnect', handleRefusal);
    socket.connect();

    return () => {
      clearTimeout(reconnectTimer);
      socket.off('connect', requestSync).off('sync:update', requestSync);
      socket.off('connect_error', handleRefusal).off('disconnect', handleRefusal);
      socket.disconnect();
      // Socket.IO would send the events that it buffered while offline in the next user's session.
      socket.sendBuffer = [];
    };
  };
}

import { useCallback, useEffect, useState } from 'react';

import { REQUEST_TIMEOUT_MS } from '@/api/base-query';

import { useSocket } from './use-socket';
import { useSocketEvent } from './use-socket-event';

/** Tracks the messages whose final event this socket still expects. The function adds one. */
export function usePendingMessageIds(): [string[], (messageId: string) => void] {
  const socket = useSocket();
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const addPendingId = useCallback((messageId: string) => setPendingIds((ids) => [...ids, messageId]), []);

  function removePendingId({ replyToId }: { replyToId: string | null }): void {
    // The error for a payload that the server could not parse names no message.
    setPendingIds((ids) => (replyToId === null ? [] : ids.filter((id) => id !== replyToId)));
  }

  useSocketEvent('chat:done', removePendingId);
  useSocketEvent('chat:error', removePendingId);
  useSocketEvent('chat:limit', removePendingId);
  useSocketEvent('disconnect', () => setPendingIds([]));

  // Socket.IO buffers a message without limit while it tries to connect.
  useEffect(() => {
    if (pendingIds.length === 0) return undefined;
    const timer = setTimeout(() => {
      if (!socket.connected) setPendingIds([]);
    }, REQUEST_TIMEOUT_MS);
    return (): void => clearTimeout(timer);
  }, [pendingIds, socket]);

  return [pendingIds, addPendingId];
}

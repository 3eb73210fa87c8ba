import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import type { ServerEventPayloads } from '@/api/socket';

import { useSocket } from './use-socket';

type EventPayloads = ServerEventPayloads & { connect: undefined; disconnect: Socket.DisconnectReason };

/** Calls the latest `handler` for each `eventName` while the component is mounted. */
export function useSocketEvent<EventName extends keyof EventPayloads>(
  eventName: EventName,
  handler: (payload: EventPayloads[EventName]) => void,
): void {
  // Socket.IO's listener type does not resolve for a generic event name.
  const socket: Socket = useSocket();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: EventPayloads[EventName]): void => handleEvent(payload);
    socket.on<string>(eventName, listener);
    return (): void => {
      socket.off<string>(eventName, listener);
    };
  }, [eventName, socket]);
}

import { io, type Socket } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from './base-query';
import type { SocketEventPayloads } from './endpoints.generated';

type ClientEventName = 'chat:send';
type Listeners<Payloads> = { [EventName in keyof Payloads]: (payload: Payloads[EventName]) => void };

export type ServerEventPayloads = Omit<SocketEventPayloads, ClientEventName>;
export type AppSocket = Socket<
  Listeners<ServerEventPayloads>,
  Listeners<Pick<SocketEventPayloads, ClientEventName>>
>;

export function createSocket(apiUrl: string): AppSocket {
  return io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: 10_000,
  });
}

import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { API_PORT, LOOPBACK_HOST } from './addresses';

export interface ApiProxy {
  url: string;
  /** While blocked, open connections are closed and new ones are reset. */
  setBlocked(isBlocked: boolean): void;
  close(): void;
}

/** One device's TCP route to the API. Blocking it stops HTTP and WebSockets, but not page loads. */
export async function startApiProxy(): Promise<ApiProxy> {
  const openSockets = new Set<Socket>();
  let isBlocked = false;

  const server = createServer({ noDelay: true }, (socket) => {
    if (isBlocked) return void socket.destroy();
    openSockets.add(socket);
    const apiSocket = connect({ host: LOOPBACK_HOST, port: API_PORT, noDelay: true });
    pipeline(socket, apiSocket, socket, () => openSockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function setBlocked(value: boolean): void {
    isBlocked = value;
    if (isBlocked) openSockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    setBlocked,
    close() {
      setBlocked(true);
      server.close();
    },
  };
}

import type { Socket } from 'socket.io-client';

/** Makes the store's socket record what it emits and open no connection. It starts connected. */
export function createFakeSocket(socket: Socket) {
  const emitted: { event: string; payload: unknown }[] = [];

  function receive(event: string, payload?: unknown) {
    [...socket.listeners(event)].forEach((listener) => listener(payload));
  }

  socket.connected = true;
  socket.connect = () => socket;
  socket.disconnect = () => socket;
  socket.emit = (event: string, ...[payload]: unknown[]) => {
    emitted.push({ event, payload });
    return socket;
  };

  return {
    emitted,
    receive,
    setConnected(isConnected: boolean) {
      socket.connected = isConnected;
      receive(isConnected ? 'connect' : 'disconnect');
    },
  };
}

import { createTestServices } from '@/testing/create-test-services';

import { createAppStore } from '../create-app-store';
import { connectSocket, getSocket } from './connect-socket';

it('keeps no unsent chat message for the next session', () => {
  const store = createAppStore(createTestServices());
  const socket = store.dispatch(getSocket());
  jest.spyOn(socket, 'connect').mockReturnValue(socket);
  const disconnectSocket = store.dispatch(connectSocket());
  socket.emit('chat:send', { text: 'Private' });

  disconnectSocket();

  expect(socket.sendBuffer).toEqual([]);
});

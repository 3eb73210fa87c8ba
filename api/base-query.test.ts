import axios from 'axios';

import { signOut } from '@/store/session/end-session';
import { createTestStore } from '@/testing/create-test-store';

it('lets a slow revocation finish after sign-out has erased the device', async () => {
  const { store } = await createTestStore({
    handlers: { 'DELETE /auth/session': () => new Promise(() => {}) },
  });
  const sendRequest = jest.spyOn(axios, 'request');

  await store.dispatch(signOut());

  const activeRequests = sendRequest.mock.calls.flat().filter(({ signal }) => !signal?.aborted);
  expect(activeRequests).toMatchObject([{ url: '/auth/session' }]);
});

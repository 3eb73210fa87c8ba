import axios from 'axios';

import { exportAccount } from '@/store/privacy/account-data';
import { signOut } from '@/store/session/end-session';
import { createTestStore } from '@/testing/create-test-store';
import { createFakeSyncServer } from '@/testing/fake-sync-server';

it('lets a slow revocation finish after sign-out has erased the device', async () => {
  const { store } = await createTestStore({
    handlers: { 'DELETE /auth/session': () => new Promise(() => {}) },
  });
  const sendRequest = jest.spyOn(axios, 'request');

  await store.dispatch(signOut());

  const activeRequests = sendRequest.mock.calls.flat().filter(({ signal }) => !signal?.aborted);
  expect(activeRequests).toMatchObject([{ url: '/auth/session' }]);
});

it('does not share an export that arrives after sign-out', async () => {
  const { store, api, services } = await createTestStore({ handlers: createFakeSyncServer().handlers });
  api.on('GET /me/export', () => store.dispatch(signOut()));

  await Promise.allSettled([store.dispatch(exportAccount())]);

  expect(services.files.shareJson).not.toHaveBeenCalled();
});

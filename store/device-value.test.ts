import { z } from 'zod';

import { createTestStore } from '@/testing/create-test-store';
import { TEST_USER_ID } from '@/testing/record-builders';

import { defineDeviceValue, selectDeviceValue, setDeviceValue } from './device-value';
import { endRefusedSession } from './session/end-session';
import { startSession } from './session/start-session';

const draft = defineDeviceValue({ key: 'draft', scope: 'user', schema: z.string(), defaultValue: '' });

async function writeAfterRefusedToken() {
  const { store } = await createTestStore();
  await store.dispatch(setDeviceValue(draft, 'Stored'));
  await store.dispatch(endRefusedSession({ sessionToken: 'session-token', code: 'invalid_session' }));
  await store.dispatch(setDeviceValue(draft, 'Late'));
  return store;
}

it('shows no user value that was written after the session ended', async () => {
  const store = await writeAfterRefusedToken();

  expect(selectDeviceValue(store.getState(), draft)).toBe('');
});

it('does not overwrite a stored user value after the session ended', async () => {
  const store = await writeAfterRefusedToken();

  await store.dispatch(startSession({ userId: TEST_USER_ID, sessionToken: 'new-token', deviceToken: null }));

  expect(selectDeviceValue(store.getState(), draft)).toBe('Stored');
});

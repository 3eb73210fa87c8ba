import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestStore, restartTestStore, waitForQueuedTasks } from '@/testing/create-test-store';
import { createNetworkError, FakeErrorResponse } from '@/testing/fake-api';
import { createFakeSyncServer } from '@/testing/fake-sync-server';
import { buildSosSession, getTimeDaysAgo, TEST_USER_ID } from '@/testing/record-builders';

import { selectIsOffline } from '../connection.slice';
import { enqueueWrite } from '../outbox/enqueue-write';
import { selectProfile } from '../records/profile.selectors';
import { selectSosSessions } from '../records/records.selectors';
import { selectStreaks } from '../records/streaks.selectors';
import { synchronize } from '../sync/synchronize';
import { readCredentials } from './credentials-storage';
import { endRefusedSession, signOut } from './end-session';
import { selectDeviceToken, selectSessionStatus, selectSessionToken } from './session.selectors';
import { signInWithDeviceToken, signInWithRecoveryCode } from './sign-in';
import { startSession } from './start-session';
import { updateCredentials } from './update-credentials';

const session = buildSosSession();
const SAME_USER = { userId: TEST_USER_ID, sessionToken: 'new-token', deviceToken: 'device-token' };
const OTHER_USER = { userId: 'other-user', sessionToken: 'other-token', deviceToken: 'other-device-token' };

async function createRefusedStore(code = 'invalid_session') {
  const server = createFakeSyncServer();
  const context = await createTestStore({ handlers: { '*': () => new FakeErrorResponse(401, code) } });
  await context.store.dispatch(enqueueWrite({ type: 'putSosSession', session }));
  await Promise.allSettled([context.store.dispatch(synchronize())]);
  await waitForQueuedTasks(context.store);
  Object.entries(server.handlers).forEach(([route, handler]) => context.api.on(route, handler));
  return { ...context, server };
}

it('stays signed in, and offline, while the API is unreachable', async () => {
  const { store } = await createTestStore();

  await Promise.allSettled([store.dispatch(synchronize())]);

  expect([selectSessionStatus(store.getState()), selectIsOffline(store.getState())]).toEqual([
    'signedIn',
    true,
  ]);
});

it('renews a session token that is a day old, and keeps the new one after a restart', async () => {
  const { store, api, services } = await createTestStore({ handlers: createFakeSyncServer().handlers });
  api.on('POST /auth/refresh', () => ({ sessionToken: 'renewed-token' }));
  await store.dispatch(updateCredentials('session-token', { issuedAtMs: Date.parse(getTimeDaysAgo(2)) }));

  await store.dispatch(synchronize());

  expect(selectSessionToken((await restartTestStore(services)).store.getState())).toBe('renewed-token');
});

it('ignores a late refusal of an earlier token', async () => {
  const { store } = await createTestStore();

  await store.dispatch(endRefusedSession({ sessionToken: 'earlier-token', code: 'account_deleted' }));

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

it('keeps the session when a sign-in route refuses another credential', async () => {
  const { store } = await createTestStore({
    handlers: { '*': () => new FakeErrorResponse(401, 'invalid_recovery_code') },
  });

  await Promise.allSettled([store.dispatch(signInWithRecoveryCode('WRONG'))]);

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

it('does not reuse the keychain of a previous installation', async () => {
  const { services } = await createTestStore();
  await AsyncStorage.clear();

  const { store } = await restartTestStore(services);

  expect(store.getState().session.credentials).toBeNull();
});

it('erases the device on sign-out, even when the API is unreachable', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(enqueueWrite({ type: 'putSosSession', session }));

  await store.dispatch(signOut());

  expect(await AsyncStorage.getAllKeys()).toEqual(['awwab.installed']);
  expect(await readCredentials(services.secureStorage)).toBeNull();
});

it('revokes the session on the server on sign-out', async () => {
  const { store, api } = await createTestStore();

  await store.dispatch(signOut());

  expect(api.requests).toMatchObject([
    { route: 'DELETE /auth/session', headers: { Authorization: 'Bearer session-token' } },
  ]);
});

it('erases the records and the outbox when the account was deleted', async () => {
  await createRefusedStore('account_deleted');

  expect(await AsyncStorage.getAllKeys()).toEqual(['awwab.installed']);
});

describe('after a refused token', () => {
  it('hides the records, also after a restart', async () => {
    const { store, services } = await createRefusedStore();
    const restarted = await restartTestStore(services);

    for (const state of [store.getState(), restarted.store.getState()]) {
      expect([selectSessionStatus(state), selectProfile(state), selectStreaks(state)]).toEqual([
        'signedOut',
        null,
        [],
      ]);
    }
  });

  it('hides unsent writes, because SOS still opens', async () => {
    const { store } = await createRefusedStore();

    expect(selectSosSessions(store.getState())).toEqual([]);
  });

  it('sends the outbox, with writes made since, when the same user signs in', async () => {
    const { store, server } = await createRefusedStore();
    const laterSession = buildSosSession();
    await store.dispatch(enqueueWrite({ type: 'putSosSession', session: laterSession }));

    await store.dispatch(startSession(SAME_USER));
    await store.dispatch(synchronize());

    expect(server.listRecordIds()).toEqual([session.id, laterSession.id]);
  });

  it('never sends the outbox as another user', async () => {
    const { store, server } = await createRefusedStore();

    await store.dispatch(startSession(OTHER_USER));
    await store.dispatch(synchronize());

    expect(server.listRecordIds()).toEqual([]);
  });

  it('keeps the outbox for its user while another user signs in and out', async () => {
    const { store } = await createRefusedStore();
    await store.dispatch(startSession(OTHER_USER));
    await store.dispatch(signOut());

    await store.dispatch(startSession(SAME_USER));

    expect(selectSosSessions(store.getState())).toEqual([session]);
  });

  it.each([
    ['forgets a revoked device token', new FakeErrorResponse(401, 'invalid_device_token'), null],
    ['keeps the device token while the API is unreachable', createNetworkError(), 'device-token'],
  ])('%s', async (_name, failure, expectedToken) => {
    const { store, api } = await createRefusedStore();
    api.on('POST /auth/device', () => failure);

    await Promise.allSettled([store.dispatch(signInWithDeviceToken('device-token'))]);

    expect(selectDeviceToken(store.getState())).toBe(expectedToken);
  });
});

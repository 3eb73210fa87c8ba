import { createStoreWithLock, PIN } from '@/testing/app-lock';
import { createTestStore, restartTestStore } from '@/testing/create-test-store';
import type { FakeRequest } from '@/testing/fake-api';
import { buildSyncChanges } from '@/testing/fake-sync-server';
import { buildProfile, TEST_USER_ID } from '@/testing/record-builders';

import { selectDeviceValue } from '../device-value';
import { isLockOfferPending } from '../privacy/privacy-preferences';
import { signOut } from '../session/end-session';
import { signInWithEmail, signInWithRecoveryCode } from '../session/sign-in';
import { synchronize } from '../sync/synchronize';
import { selectAppLock, selectIsLocked } from './app-lock.slice';
import { changePin, disableAppLock, updateAppLock } from './configure-lock';
import { matchesHash } from './secret-hash';
import { verifyPin } from './verify-user';

const CREDENTIALS = { email: 'amina@example.com', code: '123456', pin: PIN };

function createPinServer() {
  const account = { pinHash: '' };
  let revision = 1;
  const handlers = {
    'POST /auth/*': () => ({ userId: TEST_USER_ID, sessionToken: 'token', deviceToken: null }),
    'PUT /me/pin': ({ body }: FakeRequest) => Object.assign(account, body),
    'DELETE /me/pin': () => Object.assign(account, { pinHash: '' }),
    'GET /sync/changes': () =>
      buildSyncChanges({ revision: ++revision, profile: buildProfile({ hasPin: account.pinHash !== '' }) }),
  };
  return { account, handlers };
}

async function createSyncedStoreWithLock() {
  const { account, handlers } = createPinServer();
  const context = await createStoreWithLock({ handlers });
  await context.store.dispatch(synchronize());
  return { ...context, account, handlers };
}

describe('the account’s PIN', () => {
  it('is set when the lock is turned on', async () => {
    const { account } = await createSyncedStoreWithLock();

    expect(await matchesHash(PIN, account.pinHash)).toBe(true);
  });

  it('follows a change that was made offline before a restart', async () => {
    const { store, services, account, handlers } = await createSyncedStoreWithLock();
    await store.dispatch(changePin('222333'));
    const restarted = await restartTestStore(services, handlers);

    await restarted.store.dispatch(synchronize());

    expect(await matchesHash('222333', account.pinHash)).toBe(true);
  });

  it('is deleted when the lock is turned off', async () => {
    const { store, account } = await createSyncedStoreWithLock();
    await store.dispatch(disableAppLock());

    await store.dispatch(synchronize());

    expect(account.pinHash).toBe('');
  });

  it('is set again by a locked phone when the account has none', async () => {
    const { store, account } = await createSyncedStoreWithLock();
    account.pinHash = '';

    await store.dispatch(synchronize());

    expect(await matchesHash(PIN, account.pinHash)).toBe(true);
  });

  it('stays the one that another phone set later', async () => {
    const { store, account } = await createSyncedStoreWithLock();
    account.pinHash = 'salt:other-digest';

    await store.dispatch(synchronize());

    expect(account.pinHash).toBe('salt:other-digest');
  });
});

describe('an email sign-in with the PIN', () => {
  async function signInOnErasedPhone() {
    const context = await createTestStore({ profile: null, handlers: createPinServer().handlers });
    await context.store.dispatch(signInWithEmail(CREDENTIALS));
    return context;
  }

  it('does not ask for the PIN twice', async () => {
    const { store } = await signInOnErasedPhone();

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  it('restores the lock with that PIN', async () => {
    const { services } = await signInOnErasedPhone();

    const { store } = await restartTestStore(services);

    expect(selectIsLocked(store.getState())).toBe(true);
    expect(await store.dispatch(verifyPin(PIN))).toBe(true);
  });

  it('keeps the options of a lock that the phone still has', async () => {
    const { store } = await createSyncedStoreWithLock();
    await store.dispatch(updateAppLock({ timeoutMinutes: 0 }));
    await store.dispatch(signOut());

    await store.dispatch(signInWithEmail(CREDENTIALS));

    expect(selectAppLock(store.getState())?.timeoutMinutes).toBe(0);
  });
});

it('offers the lock after a recovery code sign-in on a phone without one', async () => {
  const { store } = await createTestStore({ profile: null, handlers: createPinServer().handlers });

  await store.dispatch(signInWithRecoveryCode('ZZZZ9999'));

  expect(selectDeviceValue(store.getState(), isLockOfferPending)).toBe(true);
});

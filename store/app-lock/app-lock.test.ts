import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStoreWithLock, PIN, WRONG_PIN } from '@/testing/app-lock';
import { restartTestStore } from '@/testing/create-test-store';
import { TEST_USER_ID } from '@/testing/record-builders';
import { skipSeconds } from '@/testing/skip-seconds';

import type { AppStore } from '../create-app-store';
import { discardUnreadableData } from '../session/discard-unreadable-data';
import { endRefusedSession, signOut } from '../session/end-session';
import { selectSessionStatus } from '../session/session.selectors';
import { signInWithDeviceToken, signInWithEmail } from '../session/sign-in';
import { startSession } from '../session/start-session';
import { ENCRYPTION_KEY_NAME } from '../storage/encrypted-storage';
import { selectIsLocked } from './app-lock.slice';
import { NO_FAILED_ATTEMPTS, updateAppLock } from './configure-lock';
import { reduceRetryDelay, unlockWithBiometrics, verifyPin } from './verify-user';

const SESSION = { userId: TEST_USER_ID, sessionToken: 'new-token', deviceToken: 'device-token' };
const HANDLERS = { 'POST /auth/*': () => SESSION };
const EMAIL_LINK = { email: 'amina@example.com', code: '123456' };

async function createLockedStore() {
  return restartTestStore((await createStoreWithLock()).services, HANDLERS);
}

async function enterWrongPins(store: AppStore, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await store.dispatch(verifyPin(WRONG_PIN));
}

afterEach(() => jest.restoreAllMocks());

describe('wrong PINs', () => {
  it('block even the right PIN, after a restart with the clock set forward', async () => {
    const { store, services } = await createLockedStore();
    await enterWrongPins(store, 5);
    skipSeconds(86_400);

    const restarted = await restartTestStore(services);

    expect(await restarted.store.dispatch(verifyPin(PIN))).toBe(false);
  });

  it('stop blocking once the delay has passed', async () => {
    const { store } = await createLockedStore();
    await enterWrongPins(store, 5);

    await store.dispatch(reduceRetryDelay(30_000));

    expect(await store.dispatch(verifyPin(PIN))).toBe(true);
  });

  it('leave no delay after a reset that coincides with a countdown tick', async () => {
    const { store } = await createLockedStore();
    await enterWrongPins(store, 5);

    await Promise.all([
      store.dispatch(updateAppLock(NO_FAILED_ATTEMPTS)),
      store.dispatch(reduceRetryDelay(1000)),
    ]);

    expect(await store.dispatch(verifyPin(PIN))).toBe(true);
  });

  it('are forgotten after the right PIN', async () => {
    const { store } = await createLockedStore();
    await enterWrongPins(store, 4);
    await store.dispatch(verifyPin(PIN));

    await enterWrongPins(store, 4);

    expect(await store.dispatch(verifyPin(PIN))).toBe(true);
  });

  it('are counted while the secure store refuses writes', async () => {
    const { store, services } = await createLockedStore();
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await enterWrongPins(store, 5);

    expect(await store.dispatch(verifyPin(PIN))).toBe(false);
  });
});

describe('the lock holds', () => {
  it('after a sign-out and an email sign-in', async () => {
    const { store } = await createStoreWithLock({ handlers: HANDLERS });
    await store.dispatch(signOut());

    await store.dispatch(signInWithEmail(EMAIL_LINK));

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('after a refused token and a sign-in with the device token', async () => {
    const { store } = await createStoreWithLock({ handlers: HANDLERS });
    await store.dispatch(endRefusedSession({ sessionToken: 'session-token', code: 'invalid_session' }));

    await store.dispatch(signInWithDeviceToken('device-token'));

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('after a reinstallation that keeps the keychain, and an email sign-in', async () => {
    const { services } = await createStoreWithLock();
    await AsyncStorage.clear();
    const { store } = await restartTestStore(services, HANDLERS);

    await store.dispatch(signInWithEmail(EMAIL_LINK));

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('after unreadable storage is discarded', async () => {
    const { services } = await createStoreWithLock();
    await services.secureStorage.removeItem(ENCRYPTION_KEY_NAME);
    const { store } = await restartTestStore(services);

    await store.dispatch(discardUnreadableData());

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('against biometrics that the user has not turned on', async () => {
    const { store } = await createLockedStore();

    await store.dispatch(unlockWithBiometrics());

    expect(selectIsLocked(store.getState())).toBe(true);
  });
});

it('loads no user data when the lock cannot be read', async () => {
  const { services } = await createStoreWithLock();
  await services.secureStorage.setItem(`awwab.appLock.${TEST_USER_ID}`, '{}');

  const { store } = await restartTestStore(services);

  expect(selectSessionStatus(store.getState())).toBe('storageError');
});

it('does not lock another user of the same phone', async () => {
  const { store } = await createStoreWithLock();
  await store.dispatch(signOut());

  await store.dispatch(startSession({ ...SESSION, userId: 'another-user' }));

  expect(selectIsLocked(store.getState())).toBe(false);
});

import { baseApi } from '@/api/base-api';
import type { AppServices } from '@/services/app-services';
import { networkConnectionChanged } from '@/store/connection.slice';
import { type AppStore, createAppStore } from '@/store/create-app-store';
import { mergeChanges } from '@/store/records/partitions';
import type { Partition, Profile } from '@/store/records/record-types';
import { writeRecords } from '@/store/records/records-storage';
import { loadDeviceState } from '@/store/session/load-device-state';
import { startSession } from '@/store/session/start-session';
import type { AppThunk } from '@/store/store-types';
import { getSocket } from '@/store/sync/connect-socket';

import { createTestServices, type TestServices } from './create-test-services';
import { createFakeApi, type FakeHandlers } from './fake-api';
import { createFakeSocket } from './fake-socket';
import { buildProfile, buildStreak } from './record-builders';

export interface TestStoreOptions<Services extends Partial<AppServices> = Partial<AppServices>> {
  services?: Services;
  /** Null signs nobody in. */
  profile?: Partial<Profile> | null;
  /** Records as if pulled from the server. The default is one streak that starts now. */
  records?: Partition;
  /** API handlers that exist before the first render, keyed like `api.on`. */
  handlers?: FakeHandlers;
}

const stores: AppStore[] = [];

export async function waitForQueuedTasks(store: AppStore) {
  await store.dispatch((_dispatch, _getState, { storageQueue, syncQueue }) =>
    syncQueue(() => storageQueue(() => Promise.resolve())),
  );
}

// A write still queued would reach the next test's storage, encrypted under a key that it lacks.
afterEach(async () => {
  for (const store of stores) {
    await store.dispatch((_dispatch, _getState, { storageQueue }) => storageQueue(() => Promise.resolve()));
  }
});

// RTK Query's cache timers would otherwise keep Jest running.
afterAll(() => stores.forEach((store) => store.dispatch(baseApi.util.resetApiState())));

function signInWithRecords(account: Profile, records: Partition): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await writeRecords(storage, account.id, {
      checkpoint: { account, revision: 1, syncEpoch: 'epoch-1' },
      partitions: mergeChanges({}, { streaks: [buildStreak()], ...records }),
    });
    await dispatch(
      startSession({ userId: account.id, sessionToken: 'session-token', deviceToken: 'device-token' }),
    );
  };
}

/** The real store over in-memory storage, signed in by default. Nothing syncs until the test asks. */
export async function createTestStore<Services extends Partial<AppServices> = object>(
  options: TestStoreOptions<Services> = {},
) {
  const services = createTestServices(options.services);
  const api = createFakeApi();
  Object.entries(options.handlers ?? {}).forEach(([route, handler]) => api.on(route, handler));

  const store = createAppStore(services);
  stores.push(store);
  services.connectivity.subscribe((isConnected) => store.dispatch(networkConnectionChanged(isConnected)));
  await store.dispatch(loadDeviceState());
  if (options.profile !== null) {
    await store.dispatch(signInWithRecords(buildProfile(options.profile), options.records ?? {}));
  }
  return { store, services, api, socket: createFakeSocket(store.dispatch(getSocket())) };
}

/** A cold start: a new store over the storage that an earlier store with `services` left behind. */
export function restartTestStore(services: TestServices, handlers?: FakeHandlers) {
  return createTestStore({ services, handlers, profile: null });
}

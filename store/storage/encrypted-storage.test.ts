import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createTestServices, type TestServices } from '@/testing/create-test-services';
import { createTestStore, restartTestStore } from '@/testing/create-test-store';
import { buildCheckIn, buildPlan, TEST_USER_ID } from '@/testing/record-builders';

import { defineDeviceValue, selectDeviceValue, setDeviceValue } from '../device-value';
import { enqueueWrite } from '../outbox/enqueue-write';
import { selectProfile } from '../records/profile.selectors';
import { selectCheckIns, selectPlans } from '../records/records.selectors';
import { discardUnreadableData } from '../session/discard-unreadable-data';
import { loadDeviceState } from '../session/load-device-state';
import { selectSessionStatus } from '../session/session.selectors';
import type { RootState } from '../store-types';
import { ENCRYPTION_KEY_NAME } from './encrypted-storage';
import { FORMAT_VERSION, migrateValue } from './format-migrations';
import formatVersion1 from './format-version-1.fixture.json';
import { DEVICE_PREFIX, getUserPrefix } from './storage-keys';

const draft = defineDeviceValue({ key: 'draft', scope: 'user', schema: z.string(), defaultValue: '' });
const flag = defineDeviceValue({ key: 'flag', scope: 'device', schema: z.boolean(), defaultValue: false });
const CHECKPOINT_KEY = `${getUserPrefix(TEST_USER_ID, 'records')}checkpoint`;

async function dumpStorage() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

async function createPopulatedStore() {
  const context = await createTestStore({
    profile: { whyText: 'SENTINEL why' },
    records: { checkIns: [buildCheckIn('2027-01-05', { journal: 'SENTINEL الحمد لله 🌙' })] },
  });
  await context.store.dispatch(
    enqueueWrite({ type: 'putPlan', plan: buildPlan({ action: 'SENTINEL plan' }) }),
  );
  await context.store.dispatch(setDeviceValue(draft, 'SENTINEL draft'));
  await context.store.dispatch(setDeviceValue(flag, true));
  return context;
}

function listPrivateTexts(state: RootState) {
  return [
    selectProfile(state)?.whyText,
    selectCheckIns(state)[0]?.journal,
    selectPlans(state)[0]?.action,
    selectDeviceValue(state, draft),
  ];
}

const PRIVATE_TEXTS = ['SENTINEL why', 'SENTINEL الحمد لله 🌙', 'SENTINEL plan', 'SENTINEL draft'];

it('writes no private text or token to AsyncStorage', async () => {
  await createPopulatedStore();

  const decodedValues = (await dumpStorage()).map(([key, value]) => `${key} ${value} ${atob(value ?? '')}`);

  expect(decodedValues.join()).not.toMatch(/SENTINEL|QuietCedar|Birmingham|session-token/);
});

it('reads records, outbox and device values back after a restart', async () => {
  const { store } = await restartTestStore((await createPopulatedStore()).services);

  expect(listPrivateTexts(store.getState())).toEqual(PRIVATE_TEXTS);
});

it('reads storage that format version 1 wrote', async () => {
  const services = createTestServices();
  await AsyncStorage.multiSet(Object.entries(formatVersion1.asyncStorage));
  for (const [key, value] of Object.entries(formatVersion1.secureStorage))
    await services.secureStorage.setItem(key, value);

  const { store } = await restartTestStore(services);

  expect(listPrivateTexts(store.getState())).toEqual(PRIVATE_TEXTS);
});

it('applies only the migrations after the version of a value', () => {
  const migrations = ['b', 'c', 'd'].map((suffix) => (value: unknown) => String(value) + suffix);

  expect(migrateValue('key', { version: 2, value: 'ab' }, migrations)).toBe('abcd');
});

it('refuses a value from a newer format version', () => {
  expect(() => migrateValue('key', { version: FORMAT_VERSION + 1, value: null })).toThrow('format version');
});

it('reads a device value that no longer matches its schema as the default', () => {
  expect(draft.parse(42)).toBe('');
});

describe('a read error', () => {
  it.each<[string, (services: TestServices) => unknown]>([
    ['a corrupt value', () => AsyncStorage.setItem(CHECKPOINT_KEY, btoa('x'.repeat(40)))],
    [
      'a value moved from another key',
      async () => AsyncStorage.setItem(CHECKPOINT_KEY, (await AsyncStorage.getItem(`${DEVICE_PREFIX}flag`))!),
    ],
    ['a missing encryption key', ({ secureStorage }) => secureStorage.removeItem(ENCRYPTION_KEY_NAME)],
    [
      'a locked keychain',
      ({ secureStorage }) => jest.spyOn(secureStorage, 'getItem').mockRejectedValue(new Error('Locked')),
    ],
  ])('from %s overwrites nothing', async (_name, injectFault) => {
    const { services } = await createPopulatedStore();
    await injectFault(services);
    const expectedPairs = await dumpStorage();

    const { store } = await restartTestStore(services);
    await store.dispatch(setDeviceValue(flag, false));

    expect(selectSessionStatus(store.getState())).toBe('storageError');
    expect(await dumpStorage()).toEqual(expectedPairs);
  });

  it('leaves the user signed in once storage can be read again', async () => {
    const { services } = await createPopulatedStore();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    const { store } = await restartTestStore(services);

    await store.dispatch(loadDeviceState());

    expect(selectSessionStatus(store.getState())).toBe('signedIn');
  });

  it('can be discarded without losing unsent writes', async () => {
    const { services } = await createPopulatedStore();
    await AsyncStorage.setItem(CHECKPOINT_KEY, 'corrupt');
    const { store } = await restartTestStore(services);

    await store.dispatch(discardUnreadableData());

    expect(selectPlans(store.getState())).toMatchObject([{ action: 'SENTINEL plan' }]);
  });

  it('in a device value can be discarded without ending the session', async () => {
    const { services } = await createPopulatedStore();
    await AsyncStorage.setItem(`${DEVICE_PREFIX}flag`, 'corrupt');
    const { store } = await restartTestStore(services);

    await store.dispatch(discardUnreadableData());

    expect(store.getState().session.credentials?.sessionToken).toBe('session-token');
  });
});

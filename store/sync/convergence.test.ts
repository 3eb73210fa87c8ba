import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createTestStore, restartTestStore } from '@/testing/create-test-store';
import { createFakeApi, createNetworkError, FakeErrorResponse } from '@/testing/fake-api';
import { createFakeSyncServer } from '@/testing/fake-sync-server';
import { buildPlan, buildSosSession, getTimeDaysAgo } from '@/testing/record-builders';

import type { AppStore } from '../create-app-store';
import { enqueueWrite, enqueueWrites } from '../outbox/enqueue-write';
import { loadHistory } from '../records/load-history';
import { selectPlans, selectSosSessions } from '../records/records.selectors';
import { synchronize } from './synchronize';

const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'dropRequest',
  'dropResponse',
  'serverError',
  'concurrentWrite',
);
const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom('create', 'create', 'delete', 'sync', 'sync', 'restart', 'syncWithFullDisk'),
  faults: fc.array(faultArbitrary, { maxLength: 5 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listRecordIds({ store }: { store: AppStore }) {
  return [...selectPlans(store.getState()), ...selectSosSessions(store.getState())]
    .map(({ id }) => id)
    .sort();
}

async function saveDisk() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await AsyncStorage.clear();
  return pairs as [string, string][];
}

async function createDevice() {
  return { ...(await createTestStore()), disk: await saveDisk() };
}

/** The devices share Jest's one AsyncStorage, so each step mounts its own device's contents. */
async function simulateSteps(steps: Step[]) {
  const server = createFakeSyncServer();
  const devices = [await createDevice(), await createDevice()] as const;
  const expectedIds = new Set<string>();

  async function createRecords(store: AppStore) {
    const [plan, session] = [
      buildPlan(),
      buildSosSession({ startedAt: getTimeDaysAgo(expectedIds.size * 20) }),
    ];
    await store.dispatch(
      enqueueWrites([
        { type: 'putPlan', plan },
        { type: 'putSosSession', session },
      ]),
    );
    expectedIds.add(plan.id).add(session.id);
  }

  async function deletePlan(store: AppStore) {
    const [plan] = selectPlans(store.getState());
    if (plan === undefined) return;
    await store.dispatch(enqueueWrite({ type: 'deletePlan', id: plan.id }));
    expectedIds.delete(plan.id);
  }

  async function syncWithFaults(store: AppStore, faults: Step['faults']) {
    const api = createFakeApi();
    api.on('*', async (request) => {
      const fault = faults[api.requests.length - 1];
      if (fault === 'dropRequest') return createNetworkError();
      if (fault === 'serverError') return new FakeErrorResponse(503, 'service_unavailable');
      const response = request.route.startsWith('GET')
        ? server.listChanges(request)
        : server.applyWrite(request);
      if (fault === 'concurrentWrite') await createRecords(store);
      return fault === 'dropResponse' ? createNetworkError() : response;
    });
    await Promise.allSettled([store.dispatch(synchronize())]);
  }

  async function syncWithFullDisk(store: AppStore) {
    const multiSet = jest.mocked(AsyncStorage.multiSet);
    const writePairs = multiSet.getMockImplementation()!;
    multiSet.mockImplementation((pairs) =>
      pairs[0]?.[0].endsWith('/checkpoint') ? Promise.reject(new Error('Disk full')) : writePairs(pairs),
    );
    await syncWithFaults(store, []);
    multiSet.mockImplementation(writePairs);
  }

  const finalSteps = ([0, 1, 0] as const).map((deviceIndex): Step => ({
    deviceIndex,
    action: 'sync',
    faults: [],
  }));
  for (const step of [...steps, ...finalSteps]) {
    const device = devices[step.deviceIndex];
    await AsyncStorage.multiSet(device.disk);
    if (step.action === 'create') await createRecords(device.store);
    if (step.action === 'delete') await deletePlan(device.store);
    if (step.action === 'sync') await syncWithFaults(device.store, step.faults);
    if (step.action === 'syncWithFullDisk') await syncWithFullDisk(device.store);
    if (step.action === 'restart') device.store = (await restartTestStore(device.services)).store;
    if (finalSteps.includes(step)) await device.store.dispatch(loadHistory());
    device.disk = await saveDisk();
  }
  return { server, devices, expectedIds: [...expectedIds].sort() };
}

it('two devices converge, with nothing lost, duplicated or restored, under any interleaving', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
      const { server, devices, expectedIds } = await simulateSteps(steps);

      expect([server.listRecordIds().sort(), ...devices.map(listRecordIds)]).toEqual([
        expectedIds,
        expectedIds,
        expectedIds,
      ]);
      expect(devices.flatMap(({ store }) => store.getState().outbox.operations)).toEqual([]);
    }),
    { seed: 1725, numRuns: 60 },
  );
}, 120_000);

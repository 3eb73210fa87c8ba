import AsyncStorage from '@react-native-async-storage/async-storage';

import { UNEXPECTED_RESPONSE_CODE } from '@/api/api-error';
import { createTestStore, restartTestStore } from '@/testing/create-test-store';
import { createNetworkError, FakeErrorResponse } from '@/testing/fake-api';
import { buildSyncChanges, createFakeSyncServer } from '@/testing/fake-sync-server';
import { buildCheckIn, buildPlan, buildSosSession } from '@/testing/record-builders';

import { selectCheckIn, selectCheckIns, selectPlans } from '../records/records.selectors';
import { synchronize } from '../sync/synchronize';
import { retryOperation } from './dead-letter-queue';
import { enqueueWrite, enqueueWrites } from './enqueue-write';
import type { Write } from './operation';
import { selectRejectedOperations, selectUnsentOperations, selectUnsyncedCount } from './outbox.selectors';

const checkIn = buildCheckIn('2027-01-05', { journal: 'A hard evening' });
const checkInWrite: Write = { type: 'putCheckIn', checkIn, previousJournal: null };
const session = buildSosSession();

async function createStoreWithTwoWrites() {
  const server = createFakeSyncServer();
  const context = await createTestStore({ handlers: server.handlers });
  await context.store.dispatch(enqueueWrites([checkInWrite, { type: 'putSosSession', session }]));
  return { ...context, server };
}

it('shows an unsent write after a restart', async () => {
  const { services } = await createStoreWithTwoWrites();

  const { store } = await restartTestStore(services);

  expect(selectCheckIn(store.getState(), checkIn.localDate)).toEqual(checkIn);
});

it('does not show a write that storage refused', async () => {
  const { store } = await createTestStore();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

  await expect(store.dispatch(enqueueWrite(checkInWrite))).rejects.toThrow('Disk full');

  expect(selectCheckIns(store.getState())).toEqual([]);
});

it('sends concurrent writes in call order after a restart', async () => {
  const { store, services } = await createTestStore();
  const plans = Array.from({ length: 12 }, () => buildPlan());
  await Promise.all(plans.map((plan) => store.dispatch(enqueueWrite({ type: 'putPlan', plan }))));
  const server = createFakeSyncServer();

  await (await restartTestStore(services, server.handlers)).store.dispatch(synchronize());

  expect(server.listRecordIds()).toEqual(plans.map(({ id }) => id));
});

it('repeats the idempotency key when it retries', async () => {
  const { store, api } = await createStoreWithTwoWrites();
  const operationId = selectUnsentOperations(store.getState())[0]!.id;
  api.on('PUT *', createNetworkError);

  await Promise.allSettled([store.dispatch(synchronize()), store.dispatch(synchronize())]);

  expect(api.requests.map(({ headers }) => headers['Idempotency-Key'])).toEqual([operationId, operationId]);
});

it('keeps showing an accepted write while the pull fails', async () => {
  const { store, api } = await createStoreWithTwoWrites();
  api.on('GET /sync/changes', createNetworkError);

  await expect(store.dispatch(synchronize())).rejects.toEqual({ kind: 'network' });

  expect(selectCheckIns(store.getState())).toEqual([checkIn]);
});

it.each([
  [408, 'timeout'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
  [403, UNEXPECTED_RESPONSE_CODE],
])('keeps the outbox in order after %d %s', async (status, code) => {
  const { store, api } = await createStoreWithTwoWrites();
  api.on('PUT /check-ins/*', () => new FakeErrorResponse(status, code));

  await expect(store.dispatch(synchronize())).rejects.toMatchObject({ status });

  expect(selectUnsentOperations(store.getState())).toHaveLength(2);
});

it('still pulls while one operation keeps failing on the server', async () => {
  const { store, api } = await createStoreWithTwoWrites();
  const plan = buildPlan();
  api.on('PUT *', () => new FakeErrorResponse(500, 'internal_error'));
  api.on('GET /sync/changes', () => buildSyncChanges({ revision: 2, plans: [plan] }));

  await Promise.allSettled([store.dispatch(synchronize())]);

  expect(selectPlans(store.getState())).toEqual([plan]);
});

it('treats the deletion of a record that the server never had as done', async () => {
  const { store, api } = await createStoreWithTwoWrites();
  api.on('DELETE *', () => new FakeErrorResponse(404, 'not_found'));
  await store.dispatch(enqueueWrite({ type: 'deletePlan', id: 'unknown' }));

  await store.dispatch(synchronize());

  expect(selectUnsyncedCount(store.getState())).toBe(0);
});

describe('a rejected operation', () => {
  async function createStoreWithRejection() {
    const context = await createStoreWithTwoWrites();
    context.api.on('PUT /check-ins/*', () => new FakeErrorResponse(422, 'check_in_closed'));
    await context.store.dispatch(synchronize());
    return context;
  }

  it('does not block later operations', async () => {
    const { server } = await createStoreWithRejection();

    expect(server.listRecordIds()).toEqual([session.id]);
  });

  it('keeps its text in the dead-letter queue after a restart', async () => {
    const { store } = await restartTestStore((await createStoreWithRejection()).services);

    expect(selectRejectedOperations(store.getState())).toMatchObject([
      { write: checkInWrite, rejectionCode: 'check_in_closed' },
    ]);
  });

  it('is no longer shown as saved', async () => {
    const { store } = await createStoreWithRejection();

    expect(selectCheckIns(store.getState())).toEqual([]);
  });

  it('leaves the queue when a retry succeeds', async () => {
    const { store, api, server } = await createStoreWithRejection();
    api.on('PUT *', server.applyWrite);

    await store.dispatch(retryOperation(selectRejectedOperations(store.getState())[0]!));
    await store.dispatch(synchronize());

    expect(server.listRecordIds()).toContain(checkIn.id);
    expect(selectUnsyncedCount(store.getState())).toBe(0);
  });
});

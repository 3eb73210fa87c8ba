import { apiReachabilityChanged } from '@/api/api-events';
import { createTestStore, waitForQueuedTasks } from '@/testing/create-test-store';
import { createNetworkError } from '@/testing/fake-api';
import { createFakeSyncServer } from '@/testing/fake-sync-server';
import { buildPlan } from '@/testing/record-builders';

import { selectIsOffline } from '../connection.slice';
import { enqueueWrite } from '../outbox/enqueue-write';
import { startSyncScheduler, syncRequested } from './start-sync-scheduler';

let stopScheduler: () => void;

async function startScheduler() {
  const server = createFakeSyncServer();
  const context = await createTestStore({ handlers: server.handlers });
  jest.useFakeTimers();
  stopScheduler = context.store.dispatch(startSyncScheduler());
  await waitForQueuedTasks(context.store);
  context.api.requests.length = 0;
  return { ...context, server };
}

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

it('sends a write without being asked', async () => {
  const { store, server } = await startScheduler();
  const plan = buildPlan();

  await store.dispatch(enqueueWrite({ type: 'putPlan', plan }));
  await waitForQueuedTasks(store);

  expect(server.listRecordIds()).toEqual([plan.id]);
});

it('pulls when the network returns', async () => {
  const { store, api, services } = await startScheduler();

  services.connectivity.setConnected(false);
  services.connectivity.setConnected(true);
  await waitForQueuedTasks(store);

  expect(api.requests).toMatchObject([{ route: 'GET /sync/changes' }]);
});

it('runs one pass for a burst of triggers', async () => {
  const { store, api } = await startScheduler();

  for (let index = 0; index < 20; index += 1) store.dispatch(syncRequested());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.requests).toHaveLength(1);
});

it('backs off while the server is down', async () => {
  const { store, api } = await startScheduler();
  api.on('*', createNetworkError);

  store.dispatch(syncRequested());
  await jest.advanceTimersByTimeAsync(300_000);

  expect(api.requests.length).toBeGreaterThan(5);
  expect(api.requests.length).toBeLessThan(25);
});

it('leaves the offline state unaided when the server returns', async () => {
  const { store } = await startScheduler();

  store.dispatch(apiReachabilityChanged(false));
  await jest.advanceTimersByTimeAsync(5_000);

  expect(selectIsOffline(store.getState())).toBe(false);
});

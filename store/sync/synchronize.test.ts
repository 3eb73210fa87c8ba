import { createTestStore, restartTestStore } from '@/testing/create-test-store';
import { createNetworkError } from '@/testing/fake-api';
import { buildSyncChanges, createFakeSyncServer } from '@/testing/fake-sync-server';
import { buildCheckIn, buildPlan, buildStreak } from '@/testing/record-builders';

import { enqueueWrite } from '../outbox/enqueue-write';
import { selectUnsentOperations } from '../outbox/outbox.selectors';
import { loadHistory } from '../records/load-history';
import { selectCheckIns, selectPlans } from '../records/records.selectors';
import { selectStreakHistory, selectStreaks } from '../records/streaks.selectors';
import { synchronize } from './synchronize';

const MONTHLY_CHECK_INS = ['01', '02', '03', '04', '05', '06'].map((month) =>
  buildCheckIn(`2026-${month}-15`),
);

it('stores nothing when a later page of a pull fails', async () => {
  const { store, api } = await createTestStore();
  api.on('GET /sync/changes', ({ params }) =>
    params.sinceRevision === 1
      ? buildSyncChanges({ revision: 2, hasMore: true, plans: [buildPlan()] })
      : createNetworkError(),
  );

  await Promise.allSettled([store.dispatch(synchronize())]);

  expect(selectPlans(store.getState())).toEqual([]);
});

it('replaces a check-in that comes back under the id of another device', async () => {
  const mergedCheckIn = buildCheckIn('2026-06-15', { journal: 'Both texts' });
  const { store, api } = await createTestStore({ records: { checkIns: [buildCheckIn('2026-06-15')] } });
  api.on('GET /sync/changes', () => buildSyncChanges({ revision: 2, checkIns: [mergedCheckIn] }));

  await store.dispatch(synchronize());

  expect(selectCheckIns(store.getState())).toEqual([mergedCheckIn]);
});

it('keeps one copy of a streak whose start moved to another month', async () => {
  const streak = buildStreak({ startAt: '2026-06-15T00:00:00Z' });
  const movedStreak = { ...streak, startAt: '2026-01-15T00:00:00Z' };
  const { store, api, services } = await createTestStore({ records: { streaks: [streak] } });
  api.on('GET /sync/changes', () => buildSyncChanges({ revision: 2, streaks: [movedStreak] }));

  await store.dispatch(synchronize());

  expect(selectStreaks((await restartTestStore(services)).store.getState())).toEqual([movedStreak]);
});

it('keeps one copy of an award that an undo moved to another streak', async () => {
  const award = { id: 'award', streakId: 'later', days: 7, earnedAt: '2026-06-22T00:00:00Z' };
  const movedAward = { ...award, streakId: 'earlier', earnedAt: '2026-06-20T00:00:00Z' };
  const { store, api } = await createTestStore({ records: { awards: [award] } });
  api.on('GET /sync/changes', () => buildSyncChanges({ revision: 2, awards: [movedAward] }));

  await store.dispatch(synchronize());

  expect(selectStreakHistory(store.getState()).awards).toEqual([movedAward]);
});

it('adds to and deletes from months that are not in memory', async () => {
  const [deletedCheckIn, ...keptCheckIns] = MONTHLY_CHECK_INS;
  const addedCheckIn = buildCheckIn('2026-02-01');
  const { store, api } = await createTestStore({ records: { checkIns: MONTHLY_CHECK_INS } });
  api.on('GET /sync/changes', () =>
    buildSyncChanges({ revision: 2, checkIns: [addedCheckIn], deletedIds: [deletedCheckIn!.id] }),
  );

  await store.dispatch(synchronize());
  await store.dispatch(loadHistory());

  expect(selectCheckIns(store.getState())).toEqual([addedCheckIn, ...keptCheckIns]);
});

it('uploads every record again after the server is restored from a backup', async () => {
  const server = createFakeSyncServer();
  const { store } = await createTestStore({
    records: { checkIns: MONTHLY_CHECK_INS },
    handlers: server.handlers,
  });
  server.restoreEmptyBackup();

  await store.dispatch(synchronize());

  expect(server.listRecordIds()).toEqual(MONTHLY_CHECK_INS.map(({ id }) => id));
  expect(selectCheckIns(store.getState())).toMatchObject(MONTHLY_CHECK_INS);
});

it('does not count the page of a captive portal as an accepted write', async () => {
  const { store, api } = await createTestStore();
  api.on('*', () => '<html>Accept the terms to use this Wi-Fi</html>');
  await store.dispatch(enqueueWrite({ type: 'putPlan', plan: buildPlan() }));

  await Promise.allSettled([store.dispatch(synchronize())]);

  expect(selectUnsentOperations(store.getState())).toHaveLength(1);
});

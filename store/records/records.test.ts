import AsyncStorage from '@react-native-async-storage/async-storage';

import { addLocalDays } from '@/domain/local-date';
import { createTestStore, restartTestStore } from '@/testing/create-test-store';
import { createFakeSyncServer } from '@/testing/fake-sync-server';
import { buildCheckIn, buildPlan, buildStreak, getTimeDaysAgo } from '@/testing/record-builders';

import { enqueueWrite } from '../outbox/enqueue-write';
import { synchronize } from '../sync/synchronize';
import { loadHistory } from './load-history';
import { selectProfile } from './profile.selectors';
import { selectCheckIns } from './records.selectors';
import { selectStreakHistory, selectStreaks } from './streaks.selectors';

function buildDailyCheckIns(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => buildCheckIn(addLocalDays('2027-01-01', -index)));
}

async function countReadsToStartAndSave(dayCount: number) {
  await AsyncStorage.clear();
  const { services } = await createTestStore({ records: { checkIns: buildDailyCheckIns(dayCount) } });
  jest.mocked(AsyncStorage.getItem).mockClear();
  const { store } = await restartTestStore(services, createFakeSyncServer().handlers);
  await store.dispatch(
    enqueueWrite({ type: 'putCheckIn', checkIn: buildCheckIn('2027-01-02'), previousJournal: null }),
  );
  await store.dispatch(synchronize());
  return jest.mocked(AsyncStorage.getItem).mock.calls.length;
}

it('reads as many values to start and save a check-in with ten years of history as with one', async () => {
  expect(await countReadsToStartAndSave(3650)).toBe(await countReadsToStartAndSave(365));
});

it('loads the whole history on demand, oldest first', async () => {
  const checkIns = buildDailyCheckIns(365);
  const { store } = await createTestStore({ records: { checkIns } });

  await store.dispatch(loadHistory());

  expect(selectCheckIns(store.getState())).toEqual([...checkIns].reverse());
});

it('keeps the identity of collections that a write does not affect', async () => {
  const { store } = await createTestStore({ records: { checkIns: buildDailyCheckIns(3) } });
  const selectors = [selectCheckIns, selectStreaks, selectProfile];
  const previousResults = selectors.map((select) => select(store.getState()));

  await store.dispatch(enqueueWrite({ type: 'putPlan', plan: buildPlan() }));

  selectors.forEach((select, index) => expect(select(store.getState())).toBe(previousResults[index]));
});

it('keeps an award earned offline when a relapse is backdated before it', async () => {
  const { store } = await createTestStore({
    records: { streaks: [buildStreak({ startAt: getTimeDaysAgo(40) })] },
  });

  await store.dispatch(
    enqueueWrite({ type: 'putRelapse', relapse: { id: 'r', occurredAt: getTimeDaysAgo(20), note: null } }),
  );

  expect(selectStreakHistory(store.getState()).awards.map(({ days }) => days)).toEqual([1, 7, 30]);
});

it('applies pending profile changes in order', async () => {
  const { store } = await createTestStore();

  await store.dispatch(enqueueWrite({ type: 'updateProfile', changes: { alias: 'First', madhhab: 'shia' } }));
  await store.dispatch(enqueueWrite({ type: 'updateProfile', changes: { alias: 'Second' } }));

  expect(selectProfile(store.getState())).toMatchObject({ alias: 'Second', madhhab: 'shia' });
});

import { createListSelector } from '../create-list-selector';
import { selectUnconfirmedWrites } from '../outbox/outbox.selectors';
import type { Write } from '../outbox/operation';
import type { RootState } from '../store-types';
import { getHistoryPartitionName, getRecords } from './partitions';
import type {
  Bookmark,
  CheckIn,
  LessonCompletion,
  Plan,
  ReminderSetting,
  SosSession,
  ToolSession,
} from './record-types';
import { createStoredRecordsSelector, selectPartitions } from './stored-records.selectors';

interface CollectionView<Item> {
  selectStored(state: RootState): Item[];
  getKey(item: Item): string;
  applyWrite(itemsByKey: Map<string, Item>, write: Write): void;
  /** Orders the items from oldest to newest. */
  getDate?(item: Item): string;
}

function applyWrites<Item>(
  view: CollectionView<Item>,
  storedItems: Item[],
  writes: Write[],
): Map<string, Item> {
  const itemsByKey = new Map(storedItems.map((item) => [view.getKey(item), item]));
  for (const write of writes) view.applyWrite(itemsByKey, write);
  return itemsByKey;
}

function createViewSelector<Item>(view: CollectionView<Item>): (state: RootState) => Item[] {
  const { getDate } = view;
  return createListSelector([view.selectStored, selectUnconfirmedWrites], (storedItems, writes) => {
    const items = [...applyWrites(view, storedItems, writes).values()];
    if (getDate === undefined) return items;
    return items
      .map((item) => ({ item, timeMs: Date.parse(getDate(item)) }))
      .sort((left, right) => left.timeMs - right.timeMs)
      .map(({ item }) => item);
  });
}

const checkInView: CollectionView<CheckIn> = {
  selectStored: createStoredRecordsSelector('checkIns'),
  getKey: ({ localDate }) => localDate,
  getDate: ({ localDate }) => localDate,
  applyWrite: (checkIns, write) => {
    if (write.type === 'putCheckIn') checkIns.set(write.checkIn.localDate, write.checkIn);
    if (write.type === 'deleteCheckIn') checkIns.delete(write.localDate);
  },
};

export const selectCheckIns = createViewSelector(checkInView);

/** Reads only the month of `localDate`, so its cost does not depend on the length of the history. */
export function selectCheckIn(state: RootState, localDate: string): CheckIn | null {
  const monthCheckIns = getRecords(selectPartitions(state)[getHistoryPartitionName(localDate)], 'checkIns');
  return applyWrites(checkInView, monthCheckIns, selectUnconfirmedWrites(state)).get(localDate) ?? null;
}

export const selectSosSessions = createViewSelector<SosSession>({
  selectStored: createStoredRecordsSelector('sosSessions'),
  getKey: ({ id }) => id,
  getDate: ({ startedAt }) => startedAt,
  applyWrite: (sessions, write) => {
    if (write.type === 'putSosSession') sessions.set(write.session.id, write.session);
  },
});

export const selectToolSessions = createViewSelector<ToolSession>({
  selectStored: createStoredRecordsSelector('toolSessions'),
  getKey: ({ id }) => id,
  getDate: ({ at }) => at,
  applyWrite: (sessions, write) => {
    if (write.type === 'putToolSession') sessions.set(write.session.id, write.session);
  },
});

export const selectReminderSettings = createViewSelector<ReminderSetting>({
  selectStored: createStoredRecordsSelector('reminderSettings'),
  getKey: ({ prayer }) => prayer,
  applyWrite: (settings, write) => {
    if (write.type === 'putReminderSetting') settings.set(write.setting.prayer, write.setting);
  },
});

export const selectBookmarks = createViewSelector<Bookmark>({
  selectStored: createStoredRecordsSelector('bookmarks'),
  getKey: ({ sourceId }) => sourceId,
  applyWrite: (bookmarks, write) => {
    if (write.type === 'putBookmark') bookmarks.set(write.sourceId, { sourceId: write.sourceId });
    if (write.type === 'deleteBookmark') bookmarks.delete(write.sourceId);
  },
});

export const selectPlans = createViewSelector<Plan>({
  selectStored: createStoredRecordsSelector('plans'),
  getKey: ({ id }) => id,
  getDate: ({ createdAt }) => createdAt,
  applyWrite: (plans, write) => {
    if (write.type === 'putPlan') plans.set(write.plan.id, write.plan);
    if (write.type === 'deletePlan') plans.delete(write.id);
  },
});

export const selectLessonCompletions = createViewSelector<LessonCompletion>({
  selectStored: createStoredRecordsSelector('lessonCompletions'),
  getKey: ({ lessonId }) => lessonId,
  getDate: ({ completedAt }) => completedAt,
  applyWrite: (completions, write) => {
    if (write.type === 'putLessonCompletion') completions.set(write.completion.lessonId, write.completion);
  },
});

import { getAwardKey } from '@/domain/milestones';

import type { CollectionName, Partition, Partitions, RecordByCollection } from './record-types';

const HISTORY_PREFIX = 'history-';
const PREFERENCES_PARTITION = 'preferences';

interface CollectionLayout<SyncedRecord> {
  /** The record's natural key: a record with the same key, or the same id, replaces it. */
  getKey(record: SyncedRecord): string;
  getPartitionName(record: SyncedRecord): string;
}

function getMonth(isoDate: string): string {
  return isoDate.slice(0, 'YYYY-MM'.length);
}

function getStreakPartitionName(isoDate: string): string {
  return `streaks-${getMonth(isoDate)}`;
}

export function getHistoryPartitionName(isoDate: string): string {
  return HISTORY_PREFIX + getMonth(isoDate);
}

export function isHistoryPartition(partitionName: string): boolean {
  return partitionName.startsWith(HISTORY_PREFIX);
}

const LAYOUTS: { [Name in CollectionName]: CollectionLayout<RecordByCollection[Name]> } = {
  streaks: { getKey: ({ id }) => id, getPartitionName: ({ startAt }) => getStreakPartitionName(startAt) },
  awards: { getKey: getAwardKey, getPartitionName: ({ earnedAt }) => getStreakPartitionName(earnedAt) },
  checkIns: {
    getKey: ({ localDate }) => localDate,
    getPartitionName: ({ localDate }) => getHistoryPartitionName(localDate),
  },
  sosSessions: {
    getKey: ({ id }) => id,
    getPartitionName: ({ startedAt }) => getHistoryPartitionName(startedAt),
  },
  toolSessions: { getKey: ({ id }) => id, getPartitionName: ({ at }) => getHistoryPartitionName(at) },
  reminderSettings: { getKey: ({ prayer }) => prayer, getPartitionName: () => PREFERENCES_PARTITION },
  bookmarks: { getKey: ({ sourceId }) => sourceId, getPartitionName: () => PREFERENCES_PARTITION },
  plans: { getKey: ({ id }) => id, getPartitionName: () => PREFERENCES_PARTITION },
  lessonCompletions: { getKey: ({ lessonId }) => lessonId, getPartitionName: () => PREFERENCES_PARTITION },
};

const COLLECTION_NAMES = Object.keys(LAYOUTS) as CollectionName[];

export function getRecords<Name extends CollectionName>(
  partition: Partition | undefined,
  collectionName: Name,
): RecordByCollection[Name][] {
  return partition?.[collectionName] ?? [];
}

function listCollectionPartitionNames<Name extends CollectionName>(records: Partition, name: Name): string[] {
  return getRecords(records, name).map(LAYOUTS[name].getPartitionName);
}

export function listPartitionNames(records: Partition): string[] {
  return [...new Set(COLLECTION_NAMES.flatMap((name) => listCollectionPartitionNames(records, name)))];
}

function mergeCollection<Name extends CollectionName>(
  partitions: Partitions,
  collectionName: Name,
  changedRecords: RecordByCollection[Name][],
  deletedIds: ReadonlySet<string>,
): Partitions {
  if (changedRecords.length === 0 && deletedIds.size === 0) return partitions;
  const { getKey, getPartitionName } = LAYOUTS[collectionName];
  const changedKeys = new Set(changedRecords.map(getKey));
  const staleIds = new Set([...deletedIds, ...changedRecords.map(({ id }) => id)]);
  const mergedPartitions = { ...partitions };
  for (const partitionName of new Set([
    ...Object.keys(partitions),
    ...changedRecords.map(getPartitionName),
  ])) {
    const storedRecords = getRecords(partitions[partitionName], collectionName);
    const keptRecords = storedRecords.filter(
      (record) => !staleIds.has(record.id) && !changedKeys.has(getKey(record)),
    );
    const addedRecords = changedRecords.filter((record) => getPartitionName(record) === partitionName);
    if (addedRecords.length === 0 && keptRecords.length === storedRecords.length) continue;
    mergedPartitions[partitionName] = {
      ...partitions[partitionName],
      [collectionName]: [...keptRecords, ...addedRecords],
    };
  }
  return mergedPartitions;
}

/** A partition that `changes` does not affect keeps its identity, so callers can tell which to write. */
export function mergeChanges(
  partitions: Partitions,
  changes: Partition & { deletedIds?: string[] },
): Partitions {
  const deletedIds = new Set(changes.deletedIds);
  return COLLECTION_NAMES.reduce(
    (merged, name) => mergeCollection(merged, name, getRecords(changes, name), deletedIds),
    partitions,
  );
}

import { createListSelector } from '../create-list-selector';
import type { RootState } from '../store-types';
import { getRecords } from './partitions';
import type { CollectionName, Partitions, RecordByCollection } from './record-types';

export function selectPartitions(state: RootState): Partitions {
  return state.records.partitions;
}

/** Selects one collection as the server last sent it, without pending writes. */
export function createStoredRecordsSelector<Name extends CollectionName>(
  collectionName: Name,
): (state: RootState) => RecordByCollection[Name][] {
  return createListSelector([selectPartitions], (partitions) =>
    Object.values(partitions).flatMap((partition) => getRecords(partition, collectionName)),
  );
}

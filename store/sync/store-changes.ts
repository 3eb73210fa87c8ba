import { selectAcknowledgedOperationIds } from '../outbox/outbox.selectors';
import { listPartitionNames, mergeChanges } from '../records/partitions';
import type { Partitions, SyncChanges } from '../records/record-types';
import { listStoredPartitionNames, readPartitions, writeRecords } from '../records/records-storage';
import { changesPulled } from '../records/records.slice';
import { runUserStorageTask } from '../session/run-user-storage-task';
import { selectHasSession } from '../session/session.selectors';
import type { EncryptedStorage } from '../storage/encrypted-storage';
import { getUserPrefix } from '../storage/storage-keys';
import type { AppThunk } from '../store-types';

/** A pull from revision 0 is complete, so each stored partition that it does not fill becomes empty. */
async function buildAllPartitions(
  storage: EncryptedStorage,
  userId: string,
  pages: SyncChanges[],
): Promise<Partitions> {
  const storedNames = await listStoredPartitionNames(storage, userId);
  return pages.reduce<Partitions>(mergeChanges, Object.fromEntries(storedNames.map((name) => [name, {}])));
}

async function buildChangedPartitions(
  storage: EncryptedStorage,
  userId: string,
  pages: SyncChanges[],
  loadedPartitions: Partitions,
): Promise<Partitions> {
  // A deleted id does not say which month holds its record.
  const affectedNames = pages.some(({ deletedIds }) => deletedIds.length > 0)
    ? await listStoredPartitionNames(storage, userId)
    : pages.flatMap(listPartitionNames);
  const unloadedNames = affectedNames.filter((name) => !(name in loadedPartitions));
  const partitions = { ...(await readPartitions(storage, userId, unloadedNames)), ...loadedPartitions };
  const mergedPartitions = pages.reduce<Partitions>(mergeChanges, partitions);
  return Object.fromEntries(
    Object.entries(mergedPartitions).filter(([name, partition]) => partition !== partitions[name]),
  );
}

export function storeChanges(
  pages: SyncChanges[],
  { revision, syncEpoch }: SyncChanges,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage }) =>
    dispatch(
      runUserStorageTask(async (userId) => {
        const { checkpoint: previous, partitions: loadedPartitions } = getState().records;
        const confirmedOperationIds = selectAcknowledgedOperationIds(getState());
        if (previous?.revision === revision && confirmedOperationIds.length === 0) return;

        const account = pages.reduce((latest, page) => page.profile ?? latest, previous?.account ?? null);
        const checkpoint = { account, revision, syncEpoch };
        const partitions =
          (previous?.revision ?? 0) === 0
            ? await buildAllPartitions(storage, userId, pages)
            : await buildChangedPartitions(storage, userId, pages, loadedPartitions);
        await writeRecords(storage, userId, { checkpoint, partitions });
        await storage.remove(getUserPrefix(userId, 'outbox'), confirmedOperationIds);
        if (selectHasSession(getState()))
          dispatch(changesPulled({ checkpoint, partitions, confirmedOperationIds }));
      }),
    );
}

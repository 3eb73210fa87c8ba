import type { EncryptedStorage } from '../storage/encrypted-storage';
import { getUserPrefix } from '../storage/storage-keys';
import { isHistoryPartition } from './partitions';
import type { Partition, Partitions, SyncCheckpoint } from './record-types';

const CHECKPOINT_NAME = 'checkpoint';

// The newest month may have just begun, so three months always cover the last eight weeks.
const STARTUP_MONTH_COUNT = 3;

interface StartupRecords {
  checkpoint: SyncCheckpoint | null;
  partitions: Partitions;
  isHistoryLoaded: boolean;
}

export async function listStoredPartitionNames(storage: EncryptedStorage, userId: string): Promise<string[]> {
  const names = await storage.listNames(getUserPrefix(userId, 'records'));
  return names.filter((name) => name !== CHECKPOINT_NAME);
}

export function readPartitions(
  storage: EncryptedStorage,
  userId: string,
  names: string[],
): Promise<Partitions> {
  return storage.read<Partition>(getUserPrefix(userId, 'records'), names);
}

export async function readStartupRecords(storage: EncryptedStorage, userId: string): Promise<StartupRecords> {
  const storedNames = await listStoredPartitionNames(storage, userId);
  const deferredNames = new Set(storedNames.filter(isHistoryPartition).sort().slice(0, -STARTUP_MONTH_COUNT));
  const startupNames = storedNames.filter((name) => !deferredNames.has(name));
  const [checkpoints, partitions] = await Promise.all([
    storage.read<SyncCheckpoint>(getUserPrefix(userId, 'records'), [CHECKPOINT_NAME]),
    readPartitions(storage, userId, startupNames),
  ]);
  return {
    checkpoint: checkpoints[CHECKPOINT_NAME] ?? null,
    partitions,
    isHistoryLoaded: deferredNames.size === 0,
  };
}

/** Writes the checkpoint last: after a crash in between, the same changes are pulled and merged again. */
export async function writeRecords(
  storage: EncryptedStorage,
  userId: string,
  records: { checkpoint: SyncCheckpoint; partitions: Partitions },
): Promise<void> {
  const prefix = getUserPrefix(userId, 'records');
  await storage.write(prefix, records.partitions);
  await storage.write(prefix, { [CHECKPOINT_NAME]: records.checkpoint });
}

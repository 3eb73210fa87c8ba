import type { Operation } from '../outbox/operation';
import { readStartupRecords } from '../records/records-storage';
import type { EncryptedStorage } from '../storage/encrypted-storage';
import { getUserPrefix } from '../storage/storage-keys';
import type { Credentials } from './credentials-storage';
import type { UserData } from './session-events';

const EMPTY_USER_DATA: UserData = {
  credentials: null,
  checkpoint: null,
  partitions: {},
  isHistoryLoaded: true,
  operations: [],
  values: {},
};

/** After a refused token only the outbox is read, because SOS can still add to it. */
export async function readUserData(
  storage: EncryptedStorage,
  credentials: Credentials | null,
): Promise<UserData> {
  if (credentials === null) return EMPTY_USER_DATA;
  const operationsById = await storage.read<Operation>(getUserPrefix(credentials.userId, 'outbox'));
  const operations = Object.values(operationsById).sort((left, right) => left.sequence - right.sequence);
  if (credentials.sessionToken === null) return { ...EMPTY_USER_DATA, credentials, operations };

  const [records, values] = await Promise.all([
    readStartupRecords(storage, credentials.userId),
    storage.read(getUserPrefix(credentials.userId, 'values')),
  ]);
  return { ...records, credentials, operations, values };
}

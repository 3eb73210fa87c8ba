import type { SecureStorage } from '@/services/secure-storage.service';

import { readAppLock } from '../app-lock/lock-storage';
import type { Operation } from '../outbox/operation';
import { readStartupRecords } from '../records/records-storage';
import type { EncryptedStorage } from '../storage/encrypted-storage';
import { getUserPrefix } from '../storage/storage-keys';
import type { Credentials } from './credentials-storage';
import type { UserData } from './session-events';

const EMPTY_USER_DATA: UserData = {
  credentials: null,
  appLock: null,
  checkpoint: null,
  partitions: {},
  isHistoryLoaded: true,
  operations: [],
  values: {},
};

/** After a refused token only the app lock and the outbox, to which SOS can still add, are read. */
export async function readUserData(
  storage: EncryptedStorage,
  secureStorage: SecureStorage,
  credentials: Credentials | null,
): Promise<UserData> {
  if (credentials === null) return EMPTY_USER_DATA;
  const appLock = await readAppLock(secureStorage, credentials.userId);
  const operationsById = await storage.read<Operation>(getUserPrefix(credentials.userId, 'outbox'));
  const operations = Object.values(operationsById).sort((left, right) => left.sequence - right.sequence);
  if (credentials.sessionToken === null) return { ...EMPTY_USER_DATA, credentials, appLock, operations };

  const [records, values] = await Promise.all([
    readStartupRecords(storage, credentials.userId),
    storage.read(getUserPrefix(credentials.userId, 'values')),
  ]);
  return { ...records, credentials, appLock, operations, values };
}

import type { EncryptedStorage } from '../storage/encrypted-storage';
import { ENCRYPTED_PREFIX, getUserPrefix } from '../storage/storage-keys';
import type { AppThunk } from '../store-types';
import { readCredentials } from './credentials-storage';
import { loadDeviceState } from './load-device-state';

async function listUnreadableNames(storage: EncryptedStorage, prefix: string): Promise<string[]> {
  const unreadableNames: string[] = [];
  for (const name of await storage.listNames(prefix)) {
    await storage.read(prefix, [name]).catch(() => unreadableNames.push(name));
  }
  return unreadableNames;
}

/** Runs only at the user's request. Keeps readable unsent writes; the records are pulled again from zero. */
export function discardUnreadableData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { secureStorage, storage, storageQueue, syncQueue }) => {
    async function removeUnreadableValues(): Promise<void> {
      const credentials = await readCredentials(secureStorage);
      if (credentials !== null) {
        await storage.remove(getUserPrefix(credentials.userId, 'records'));
      }
      await storage.remove(ENCRYPTED_PREFIX, await listUnreadableNames(storage, ENCRYPTED_PREFIX));
    }

    return syncQueue(async () => {
      await storageQueue(removeUnreadableValues);
      await dispatch(loadDeviceState());
    });
  };
}

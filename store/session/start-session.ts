import { baseApi } from '@/api/base-api';

import { appUnlocked } from '../app-lock/app-lock.slice';
import { getUserPrefix } from '../storage/storage-keys';
import type { AppThunk } from '../store-types';
import { writeCredentials } from './credentials-storage';
import { readUserData } from './read-user-data';
import { userDataLoaded } from './session-events';
import { storageReadFailed } from './session.slice';

export interface SignInResult {
  userId: string;
  sessionToken: string;
  deviceToken: string | null;
}

/** When another user was on this device, their records are erased and their outbox waits for their return. */
export function startSession(
  { userId, sessionToken, deviceToken }: SignInResult,
  { isPinVerified = false } = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, { reminders, secureStorage, storage, storageQueue, syncQueue }) => {
    async function switchUser(): Promise<void> {
      const previous = getState().session.credentials;
      if (previous !== null && previous.userId !== userId) {
        await storage.remove(getUserPrefix(previous.userId, 'records'));
        await storage.remove(getUserPrefix(previous.userId, 'values'));
        await reminders.clearAll();
      }
      const credentials = {
        userId,
        sessionToken,
        deviceToken,
        issuedAtMs: Date.now(),
      };
      await writeCredentials(secureStorage, credentials);
      dispatch(
        await readUserData(storage, secureStorage, credentials).then(userDataLoaded, () =>
          storageReadFailed(),
        ),
      );
      if (isPinVerified) dispatch(appUnlocked());
      dispatch(baseApi.util.resetApiState());
    }

    return syncQueue(() => storageQueue(switchUser));
  };
}

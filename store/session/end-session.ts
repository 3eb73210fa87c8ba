import { baseApi } from '@/api/base-api';
import { generatedApi } from '@/api/endpoints.generated';

import { DEVICE_PREFIX, getUserPrefix, USER_SECTIONS } from '../storage/storage-keys';
import type { AppThunk } from '../store-types';
import { removeCredentials } from './credentials-storage';
import { deviceDataErased, sessionExpired } from './session-events';
import { selectSessionToken, selectUserId } from './session.selectors';
import { updateCredentials } from './update-credentials';

export const ACCOUNT_DELETED_CODE = 'account_deleted';

/** Erases the user's records, outbox, credentials and reminders, and every device value. */
export function eraseDeviceData(): AppThunk<Promise<void>> {
  return (dispatch, getState, { reminders, secureStorage, storage, storageQueue }) =>
    storageQueue(async () => {
      const userId = selectUserId(getState());
      if (userId === null) return;
      await Promise.all(USER_SECTIONS.map((section) => storage.remove(getUserPrefix(userId, section))));
      await removeCredentials(secureStorage);
      await storage.remove(DEVICE_PREFIX);
      dispatch(deviceDataErased());
      dispatch(baseApi.util.resetApiState());
      await reminders.clearAll();
    });
}

/** Erases the device without waiting for the revocation. If that fails, nobody holds the tokens any more. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    void dispatch(generatedApi.endpoints.signOut.initiate(undefined, { track: false }));
    await dispatch(eraseDeviceData());
  };
}

export function endRefusedSession(refusal: { sessionToken: string; code: string }): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storageQueue }) => {
    // Reading in the queue lets a sign-out in progress finish, so that it ends at Welcome.
    const currentToken = await storageQueue(() => Promise.resolve(selectSessionToken(getState())));
    if (refusal.sessionToken !== currentToken) return;
    if (refusal.code === ACCOUNT_DELETED_CODE) return dispatch(eraseDeviceData());
    dispatch(sessionExpired());
    dispatch(baseApi.util.resetApiState());
    await dispatch(updateCredentials(null, { sessionToken: null }));
  };
}

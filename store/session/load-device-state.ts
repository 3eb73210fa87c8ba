import { deviceValuesChanged } from '../device-values.slice';
import { DEVICE_PREFIX } from '../storage/storage-keys';
import type { AppThunk } from '../store-types';
import { readCredentials, removePreviousInstallationSecrets } from './credentials-storage';
import { readUserData } from './read-user-data';
import { userDataLoaded } from './session-events';
import { storageReadFailed } from './session.slice';

/** Reads what Home and SOS need. A read error gives the `storageError` status and changes nothing stored. */
export function loadDeviceState(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { secureStorage, storage, storageQueue }) =>
    storageQueue(async () => {
      try {
        await removePreviousInstallationSecrets(secureStorage);
        const [values, userData] = await Promise.all([
          storage.read(DEVICE_PREFIX),
          readCredentials(secureStorage).then((credentials) =>
            readUserData(storage, secureStorage, credentials),
          ),
        ]);
        dispatch(deviceValuesChanged({ scope: 'device', values }));
        dispatch(userDataLoaded(userData));
      } catch {
        dispatch(storageReadFailed());
      }
    });
}

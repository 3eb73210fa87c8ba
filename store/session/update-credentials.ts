import type { AppThunk } from '../store-types';
import { writeCredentials, type Credentials } from './credentials-storage';
import { credentialsChanged } from './session.slice';

/** Does nothing when the session token is no longer `expectedSessionToken`, as after a sign-out. */
export function updateCredentials(
  expectedSessionToken: string | null,
  changes: Partial<Credentials>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { secureStorage, storageQueue }) =>
    storageQueue(async () => {
      const { credentials } = getState().session;
      if (credentials?.sessionToken !== expectedSessionToken) return;
      const updatedCredentials = { ...credentials, ...changes };
      dispatch(credentialsChanged(updatedCredentials));
      await writeCredentials(secureStorage, updatedCredentials);
    });
}

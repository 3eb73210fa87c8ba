import { type SignInResult, startSession } from '@/store/session/start-session';
import type { AppThunk } from '@/store/store-types';
import { synchronize } from '@/store/sync/synchronize';

/** Adopts a session that was created outside the app, and waits for the first sync. */
export function signInWithSession(session: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(startSession(session));
    await dispatch(synchronize());
  };
}

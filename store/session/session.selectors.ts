import { selectProfile } from '../records/profile.selectors';
import type { RootState } from '../store-types';

/** `onboarding` also covers the time between sign-in and the first pull, when the account is still unknown. */
export type SessionStatus = 'loading' | 'storageError' | 'signedOut' | 'onboarding' | 'signedIn';

/** The user whose data is on the device, also after a refused token. */
export function selectUserId(state: RootState): string | null {
  return state.session.credentials?.userId ?? null;
}

export function selectSessionToken(state: RootState): string | null {
  return state.session.credentials?.sessionToken ?? null;
}

export function selectDeviceToken(state: RootState): string | null {
  return state.session.credentials?.deviceToken ?? null;
}

export function selectHasSession(state: RootState): boolean {
  return selectSessionToken(state) !== null;
}

export function selectSignedInUserId(state: RootState): string | null {
  return selectHasSession(state) ? selectUserId(state) : null;
}

export function selectIsSessionExpired(state: RootState): boolean {
  return selectUserId(state) !== null && !selectHasSession(state);
}

export function selectSessionStatus(state: RootState): SessionStatus {
  if (state.session.storageStatus === 'loading') return 'loading';
  if (state.session.storageStatus === 'error') return 'storageError';
  if (!selectHasSession(state)) return 'signedOut';
  return selectProfile(state) === null ? 'onboarding' : 'signedIn';
}

import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from '../create-list-selector';
import type { Write } from '../outbox/operation';
import { selectUnconfirmedWrites } from '../outbox/outbox.selectors';
import type { RootState } from '../store-types';
import type { Account, Profile } from './record-types';

function isOnboarded(account: Account): account is Profile {
  return account.isOnboarded;
}

/** Null until the first pull after sign-in. */
export function selectAccount(state: RootState): Account | null {
  return state.records.checkpoint?.account ?? null;
}

// Constants, because the list selector compares its items by identity.
const PIN_CHANGES = { putPin: { hasPin: true }, deletePin: { hasPin: false } };

function listProfileChanges(write: Write): Partial<Profile>[] {
  if (write.type === 'putPin' || write.type === 'deletePin') return [PIN_CHANGES[write.type]];
  return write.type === 'updateProfile' ? [write.changes] : [];
}

const selectPendingChanges = createListSelector([selectUnconfirmedWrites], (writes) =>
  writes.flatMap(listProfileChanges),
);

export const selectProfile = createSelector(
  [selectAccount, selectPendingChanges],
  (account, pendingChanges): Profile | null => {
    if (account === null || !isOnboarded(account)) return null;
    return pendingChanges.reduce<Profile>((profile, changes) => ({ ...profile, ...changes }), account);
  },
);

/** How the user can open the account without this device. */
export function selectRecoveryMethods(state: RootState): 'none' | 'email' | 'recoveryCode' | 'both' {
  const account = selectAccount(state);
  if (account?.hasEmail) return account.hasRecoveryCode ? 'both' : 'email';
  return account?.hasRecoveryCode ? 'recoveryCode' : 'none';
}

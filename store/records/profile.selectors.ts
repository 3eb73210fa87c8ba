import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from '../create-list-selector';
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

const selectPendingChanges = createListSelector([selectUnconfirmedWrites], (writes) =>
  writes.flatMap((write) => (write.type === 'updateProfile' ? [write.changes] : [])),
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

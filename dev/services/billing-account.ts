import type { StoreTransaction } from '@/services/billing.service';

/** The AsyncStorage key of `FakeBilling`'s state, which is a localStorage key in a browser. */
export const STORE_ACCOUNT_KEY = 'dev.storeAccount';

export interface StoreAccount {
  connection: 'available' | 'unavailable' | 'unresponsive';
  outcome: 'grant' | 'refuse' | 'cancel' | 'pending';
  isTrialEligible: boolean;
  transaction: StoreTransaction | null;
  transactionState: 'pending' | 'unfinished' | 'finished';
}

export const DEFAULT_STORE_ACCOUNT: StoreAccount = {
  connection: 'available',
  outcome: 'grant',
  isTrialEligible: true,
  transaction: null,
  transactionState: 'finished',
};

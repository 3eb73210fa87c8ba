import type { Offer } from '@/domain/offers';

import { selectSignedInUserId } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { redeemTransaction, type RedemptionOutcome } from './transactions';

export type CheckoutOutcome =
  RedemptionOutcome | 'pending' | 'cancelled' | 'alreadyOwned' | 'paymentFailed' | 'restoreFailed';

export function purchaseOffer({ plan, trialDays }: Offer): AppThunk<Promise<CheckoutOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const userId = selectSignedInUserId(getState());
    if (userId === null) return 'cancelled';
    try {
      // Google Play would bill a second plan beside the one that the store account already has.
      const existingTransaction = await billing.currentEntitlement();
      if (existingTransaction) {
        const outcome = await dispatch(redeemTransaction(existingTransaction));
        if (outcome !== 'noSubscription') return outcome;
      }

      const result = await (trialDays === null
        ? billing.purchase(plan, userId)
        : billing.startTrial(plan, userId));
      return result.status === 'purchased'
        ? await dispatch(redeemTransaction(result.transaction))
        : result.status;
    } catch {
      return 'paymentFailed';
    }
  };
}

export function restoreSubscription(): AppThunk<Promise<CheckoutOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      const transaction = await billing.restore();
      if (!transaction) return 'noSubscription';
      const outcome = await dispatch(redeemTransaction(transaction, { isRestore: true }));
      // Unlike a purchase, a restore is never retried automatically.
      return outcome === 'unconfirmed' ? 'restoreFailed' : outcome;
    } catch {
      return 'restoreFailed';
    }
  };
}

import { getErrorCode } from '@/api/api-error';
import { generatedApi } from '@/api/endpoints.generated';
import { isPremiumAt } from '@/domain/entitlement';
import type { StoreTransaction } from '@/services/billing.service';

import { setDeviceValue } from '../device-value';
import { selectSignedInUserId } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { cachedEntitlement, refreshEntitlement } from './cached-entitlement';

export type RedemptionOutcome = 'subscribed' | 'noSubscription' | 'inUse' | 'rejected' | 'unconfirmed';

const OUTCOMES_BY_ERROR_CODE: Record<string, RedemptionOutcome> = {
  subscription_in_use: 'inUse',
  invalid_receipt: 'rejected',
};

/** Finishes `transaction` only once the server has stored it. Until then the store redelivers it. */
export function redeemTransaction(
  transaction: StoreTransaction,
  { isRestore = false } = {},
): AppThunk<Promise<RedemptionOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const userId = selectSignedInUserId(getState());
    const receiptRequest = { store: transaction.store, receipt: transaction.receipt, isRestore };
    const { data: entitlement, error } = await dispatch(
      generatedApi.endpoints.submitReceipt.initiate({ receiptRequest }, { track: false }),
    );
    if (!entitlement) return OUTCOMES_BY_ERROR_CODE[getErrorCode(error)] ?? 'unconfirmed';

    if (selectSignedInUserId(getState()) === userId)
      await dispatch(setDeviceValue(cachedEntitlement, entitlement));
    // After a failure the transaction stays unfinished, and the next sync submits it again.
    await billing.finishTransaction(transaction).catch(() => undefined);
    return isPremiumAt(entitlement, new Date()) ? 'subscribed' : 'noSubscription';
  };
}

function redeemUnfinishedTransactions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    for (const transaction of await billing.getUnfinishedTransactions()) {
      await dispatch(redeemTransaction(transaction));
    }
  };
}

/** Never rejects: an unreachable store or server leaves the cached entitlement in effect. */
export function syncEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectSignedInUserId(getState()) === null) return;
    await Promise.allSettled([dispatch(refreshEntitlement()), dispatch(redeemUnfinishedTransactions())]);
  };
}

import { useState } from 'react';

import type { Offer } from '@/domain/offers';
import { playHaptic } from '@/services/haptics';
import { type CheckoutOutcome, purchaseOffer, restoreSubscription } from '@/store/billing/checkout';
import type { AppThunk } from '@/store/store-types';

import { useAppDispatch } from './use-store';

type CheckoutAction = 'purchase' | 'restore';

export interface Checkout {
  runningAction: CheckoutAction | null;
  /** The outcome of the latest completed action. */
  outcome: CheckoutOutcome | null;
  purchaseOffer: (offer: Offer) => Promise<CheckoutOutcome>;
  restoreSubscription: () => Promise<CheckoutOutcome>;
}

export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const [runningAction, setRunningAction] = useState<CheckoutAction | null>(null);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  async function runAction(
    action: CheckoutAction,
    thunk: AppThunk<Promise<CheckoutOutcome>>,
  ): Promise<CheckoutOutcome> {
    setRunningAction(action);
    const nextOutcome = await dispatch(thunk);
    setOutcome(nextOutcome);
    setRunningAction(null);
    if (nextOutcome === 'subscribed') playHaptic('success');
    return nextOutcome;
  }

  return {
    runningAction,
    outcome,
    purchaseOffer: (offer) => runAction('purchase', purchaseOffer(offer)),
    restoreSubscription: () => runAction('restore', restoreSubscription()),
  };
}

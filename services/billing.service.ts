import {
  findPlan,
  type Offer,
  parsePeriodDays,
  type SubscriptionPlan,
  PLANS,
  PRODUCT_IDS,
} from '@/domain/offers';
import {
  loadStoreBillingModule,
  type NativeOffer,
  type NativeTransaction,
  type StoreBillingModule,
} from '@/modules/store-billing';

export interface StoreTransaction {
  id: string;
  store: StoreBillingModule['store'];
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** The device's app store. A method rejects when the store is unavailable or refuses the payment. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  startTrial(plan: SubscriptionPlan, userId: string): Promise<PurchaseResult>;
  purchase(plan: SubscriptionPlan, userId: string): Promise<PurchaseResult>;
  /** May prompt for store credentials, so it runs only on the user's request. */
  restore(): Promise<StoreTransaction | null>;
  /** The store account's current subscription. It grants nothing until the server verifies it. */
  currentEntitlement(): Promise<StoreTransaction | null>;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Reports renewals and approved pending purchases. Returns the function that unsubscribes. */
  subscribeToTransactions(listener: () => void): () => void;
}

function findOffer(
  offers: NativeOffer[],
  plan: SubscriptionPlan,
  kind: 'base' | 'trial',
): NativeOffer | undefined {
  return offers.find(
    (offer) => offer.productId === PRODUCT_IDS[plan] && (offer.trialPeriod ? 'trial' : 'base') === kind,
  );
}

export function createBilling(native: StoreBillingModule = loadStoreBillingModule()): Billing {
  function convertTransaction({ id, receipt }: NativeTransaction): StoreTransaction {
    return { id, receipt, store: native.store };
  }

  function selectSubscriptions(transactions: NativeTransaction[]): StoreTransaction[] {
    return transactions.filter(({ productId }) => findPlan(productId)).map(convertTransaction);
  }

  async function purchaseOffer(
    plan: SubscriptionPlan,
    kind: 'base' | 'trial',
    userId: string,
  ): Promise<PurchaseResult> {
    // Eligibility is read again, so that a user who chose a trial is never charged instead.
    const offer = findOffer(await native.getOffers([PRODUCT_IDS[plan]]), plan, kind);
    if (!offer) throw new Error(`The store has no ${kind} offer for productId ${PRODUCT_IDS[plan]}`);

    const result = await native.purchase(offer.productId, offer.offerToken, userId);
    return result.status === 'purchased'
      ? { status: 'purchased', transaction: convertTransaction(result.transaction) }
      : result;
  }

  async function getCurrentTransaction(): Promise<StoreTransaction | null> {
    return selectSubscriptions(await native.getCurrentTransactions())[0] ?? null;
  }

  return {
    async getOffers() {
      const nativeOffers = await native.getOffers(Object.values(PRODUCT_IDS));
      return PLANS.flatMap((plan) => {
        const baseOffer = findOffer(nativeOffers, plan, 'base');
        if (!baseOffer) return [];
        const { formattedPrice, priceMicros, currencyCode } = baseOffer;
        const trialPeriod = findOffer(nativeOffers, plan, 'trial')?.trialPeriod;
        const trialDays = trialPeriod ? parsePeriodDays(trialPeriod) : null;
        return { plan, formattedPrice, priceMicros, currencyCode, trialDays };
      });
    },
    startTrial: (plan, userId) => purchaseOffer(plan, 'trial', userId),
    purchase: (plan, userId) => purchaseOffer(plan, 'base', userId),
    async restore() {
      await native.syncPurchases();
      return getCurrentTransaction();
    },
    currentEntitlement: getCurrentTransaction,
    getUnfinishedTransactions: async () => selectSubscriptions(await native.getUnfinishedTransactions()),
    finishTransaction: ({ id }) => native.finishTransaction(id),
    subscribeToTransactions(listener) {
      const subscription = native.addListener('onTransactionsChange', listener);
      return () => subscription.remove();
    },
  };
}

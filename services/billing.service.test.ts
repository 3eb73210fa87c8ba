import { PRODUCT_IDS } from '@/domain/offers';
import type { NativeOffer, StoreBillingModule } from '@/modules/store-billing';

import { createBilling } from './billing.service';

const PRICE = { formattedPrice: '39,99 €', priceMicros: 39_990_000, currencyCode: 'EUR' };
const BASE_OFFER = { ...PRICE, productId: PRODUCT_IDS.yearly, offerToken: 'base-token' };
const TRIAL_OFFER = { ...BASE_OFFER, offerToken: 'trial-token', trialPeriod: 'P2W' };
const TRANSACTION = { id: '1', productId: PRODUCT_IDS.yearly, receipt: 'purchase-token' };

function createNativeModule(offers: NativeOffer[] = [TRIAL_OFFER, BASE_OFFER]) {
  return {
    store: 'google_play',
    getOffers: jest.fn().mockResolvedValue(offers),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', transaction: TRANSACTION }),
    syncPurchases: jest.fn(),
    getCurrentTransactions: jest
      .fn()
      .mockResolvedValue([{ id: '2', productId: 'other', receipt: '' }, TRANSACTION]),
    getUnfinishedTransactions: jest.fn(),
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  } satisfies StoreBillingModule;
}

it('merges the base plan and its trial into one offer at the store price', async () => {
  expect(await createBilling(createNativeModule()).getOffers()).toEqual([
    { ...PRICE, plan: 'yearly', trialDays: 14 },
  ]);
});

it('offers no trial to an ineligible store account', async () => {
  expect(await createBilling(createNativeModule([BASE_OFFER])).getOffers()).toMatchObject([
    { trialDays: null },
  ]);
});

it.each([
  ['startTrial', 'trial-token'],
  ['purchase', 'base-token'],
] as const)('%s sends %s and the user id to the store', async (method, offerToken) => {
  const native = createNativeModule();

  await createBilling(native)[method]('yearly', 'user-1');

  expect(native.purchase).toHaveBeenCalledWith(PRODUCT_IDS.yearly, offerToken, 'user-1');
});

it('never substitutes a paid purchase for an unavailable trial', async () => {
  const native = createNativeModule([BASE_OFFER]);

  await expect(createBilling(native).startTrial('yearly', 'user-1')).rejects.toThrow('no trial offer');
  expect(native.purchase).not.toHaveBeenCalled();
});

it('leaves a new transaction unfinished', async () => {
  const native = createNativeModule();

  await createBilling(native).purchase('yearly', 'user-1');

  expect(native.finishTransaction).not.toHaveBeenCalled();
});

it.each([
  ['restore', 1],
  ['currentEntitlement', 0],
] as const)('%s returns the subscription after %i credential prompts', async (method, promptCount) => {
  const native = createNativeModule();

  expect(await createBilling(native)[method]()).toEqual({
    id: '1',
    store: 'google_play',
    receipt: 'purchase-token',
  });
  expect(native.syncPurchases).toHaveBeenCalledTimes(promptCount);
});

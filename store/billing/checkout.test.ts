import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { Offer } from '@/domain/offers';
import { createTestStore } from '@/testing/create-test-store';
import { createNetworkError, FakeErrorResponse } from '@/testing/fake-api';
import { buildEntitlement } from '@/testing/grant-premium';

import { selectDeviceValue } from '../device-value';
import { cachedEntitlement } from './cached-entitlement';
import { purchaseOffer, restoreSubscription } from './checkout';
import { syncEntitlement } from './transactions';

const OFFER: Offer = {
  plan: 'monthly',
  formattedPrice: '£5.99',
  priceMicros: 5_990_000,
  currencyCode: 'GBP',
  trialDays: null,
};
const RECEIPTS_ROUTE = 'POST /billing/receipts';

async function createContext() {
  const { store, services, api } = await createTestStore({
    handlers: { [RECEIPTS_ROUTE]: () => buildEntitlement() },
  });
  const getStatus = () => selectDeviceValue(store.getState(), cachedEntitlement).status;
  return { store, api, billing: services.billing, getStatus };
}

it('finishes a transaction that the server has stored', async () => {
  const { store, billing } = await createContext();

  expect(await store.dispatch(purchaseOffer(OFFER))).toBe('subscribed');
  expect(await billing.getUnfinishedTransactions()).toEqual([]);
});

it.each([
  ['unconfirmed', createNetworkError()],
  ['unconfirmed', new FakeErrorResponse(503, 'store_unavailable')],
  ['rejected', new FakeErrorResponse(422, 'invalid_receipt')],
  ['inUse', new FakeErrorResponse(409, 'subscription_in_use')],
])('neither grants nor finishes a purchase that is %s after %s', async (outcome, error) => {
  const { store, api, billing, getStatus } = await createContext();
  api.on(RECEIPTS_ROUTE, () => error);

  expect(await store.dispatch(purchaseOffer(OFFER))).toBe(outcome);
  expect(getStatus()).toBe('free');
  expect(await billing.getUnfinishedTransactions()).toHaveLength(1);
});

it('completes an interrupted purchase without moving it from another account', async () => {
  const { store, api, billing, getStatus } = await createContext();
  await billing.purchase('monthly');

  await store.dispatch(syncEntitlement());

  expect(getStatus()).toBe('active');
  expect(api.requests.find(({ route }) => route === RECEIPTS_ROUTE)?.body.isRestore).toBe(false);
});

it('does not charge a store account that already has a subscription', async () => {
  const { store, billing } = await createContext();
  await billing.purchase('yearly');
  const purchase = jest.spyOn(billing, 'purchase');

  expect(await store.dispatch(purchaseOffer(OFFER))).toBe('subscribed');
  expect(purchase).not.toHaveBeenCalled();
});

it('reports success when only finishing the transaction fails', async () => {
  const { store, billing } = await createContext();
  jest.spyOn(billing, 'finishTransaction').mockRejectedValue(new Error('disconnected'));

  expect(await store.dispatch(purchaseOffer(OFFER))).toBe('subscribed');
});

it('marks an explicit restore for the server', async () => {
  const { store, api, billing } = await createContext();
  await billing.purchase('monthly');

  await store.dispatch(restoreSubscription());

  expect(api.requests).toMatchObject([{ body: { isRestore: true } }]);
});

it('discards a response that was read before a purchase completed', async () => {
  const { store, api, getStatus } = await createContext();
  api.on('GET /entitlement', async () => {
    await store.dispatch(purchaseOffer(OFFER));
    return FREE_ENTITLEMENT;
  });

  await store.dispatch(syncEntitlement());

  expect(getStatus()).toBe('active');
});

it('refreshes the entitlement while the store is unavailable', async () => {
  const { store, api, billing, getStatus } = await createContext();
  await billing.updateAccount({ connection: 'unavailable' });
  api.on('GET /entitlement', () => buildEntitlement({ status: 'trial' }));

  await store.dispatch(syncEntitlement());

  expect(getStatus()).toBe('trial');
});

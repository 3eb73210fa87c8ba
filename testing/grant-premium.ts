import { act } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import type { Entitlement } from '@/domain/entitlement';
import { PRODUCT_IDS } from '@/domain/offers';
import { cachedEntitlement } from '@/store/billing/cached-entitlement';
import type { AppStore } from '@/store/create-app-store';
import { setDeviceValue } from '@/store/device-value';

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    status: 'active',
    periodEnd: addDays(new Date(), 30).toISOString(),
    store: 'app_store',
    productId: PRODUCT_IDS.monthly,
    willRenew: true,
    isInGracePeriod: false,
    ...overrides,
  };
}

/** Caches an entitlement as if the server had returned it. */
export async function grantPremium(store: AppStore, overrides?: Partial<Entitlement>) {
  await act(() => store.dispatch(setDeviceValue(cachedEntitlement, buildEntitlement(overrides))));
}

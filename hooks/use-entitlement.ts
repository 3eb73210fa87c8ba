import {
  type Entitlement,
  getSubscriptionPhase,
  isPremiumAt,
  type SubscriptionPhase,
} from '@/domain/entitlement';
import { cachedEntitlement } from '@/store/billing/cached-entitlement';

import { useDeviceValue } from './use-device-value';
import { useNow } from './use-now';

interface CurrentEntitlement extends Entitlement {
  isPremium: boolean;
  phase: SubscriptionPhase;
}

export function useEntitlement(): CurrentEntitlement {
  const [entitlement] = useDeviceValue(cachedEntitlement);
  const now = useNow();
  return {
    ...entitlement,
    isPremium: isPremiumAt(entitlement, now),
    phase: getSubscriptionPhase(entitlement, now),
  };
}

import {
  type Entitlement,
  getSubscriptionPhase,
  isPremiumAt,
  type SubscriptionPhase,
} from '@/domain/entitlement';
import { cachedEntitlement } from '@/store/billing/cached-entitlement';

import { useClockSelector } from './use-clock-selector';
import { useDeviceValue } from './use-device-value';

interface CurrentEntitlement extends Entitlement {
  isPremium: boolean;
  phase: SubscriptionPhase;
}

export function useEntitlement(): CurrentEntitlement {
  const [entitlement] = useDeviceValue(cachedEntitlement);
  const isPremium = useClockSelector((now) => isPremiumAt(entitlement, now));
  const phase = useClockSelector((now) => getSubscriptionPhase(entitlement, now));
  return { ...entitlement, isPremium, phase };
}

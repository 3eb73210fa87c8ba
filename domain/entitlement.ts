import { z } from 'zod';

export const entitlementSchema = z.object({
  status: z.enum(['free', 'trial', 'active', 'expired']),
  periodEnd: z.string().nullable(),
  store: z.enum(['app_store', 'google_play']).nullable(),
  productId: z.string().nullable(),
  willRenew: z.boolean(),
  isInGracePeriod: z.boolean(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type PremiumFeature =
  'allTools' | 'unlimitedChat' | 'partnerMatching' | 'communityPosting' | 'certificateExport';

export type SubscriptionPhase = Entitlement['status'] | 'cancelled' | 'gracePeriod';

export const FREE_ENTITLEMENT: Entitlement = {
  status: 'free',
  periodEnd: null,
  store: null,
  productId: null,
  willRenew: false,
  isInGracePeriod: false,
};

/** Checks `periodEnd` as well as `status`, because a cached entitlement can outlive its period. */
export function isPremiumAt({ status, periodEnd }: Entitlement, now: Date): boolean {
  return (status === 'trial' || status === 'active') && periodEnd !== null && now < new Date(periodEnd);
}

export function getSubscriptionPhase(entitlement: Entitlement, now: Date): SubscriptionPhase {
  if (entitlement.status === 'free') return 'free';
  if (!isPremiumAt(entitlement, now)) return 'expired';
  if (entitlement.isInGracePeriod) return 'gracePeriod';
  return entitlement.willRenew ? entitlement.status : 'cancelled';
}

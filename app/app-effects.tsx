import { useEntitlementSync } from '@/hooks/use-entitlement-sync';

/** Effects that outlive every screen. They live in a leaf, so their updates re-render nothing else. */
export function AppEffects(): null {
  useEntitlementSync();
  return null;
}

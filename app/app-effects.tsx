import { useCommunityEvents } from '@/hooks/use-community-events';
import { useEntitlementSync } from '@/hooks/use-entitlement-sync';
import { useEmailLinkNavigation } from '@/navigation/use-email-link-navigation';

/** Effects that outlive every screen. They live in a leaf, so their updates re-render nothing else. */
export function AppEffects(): null {
  useEntitlementSync();
  useEmailLinkNavigation();
  useCommunityEvents();
  return null;
}

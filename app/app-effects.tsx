import { useCommunityEvents } from '@/hooks/use-community-events';
import { useEntitlementSync } from '@/hooks/use-entitlement-sync';
import { useEmailLinkNavigation } from '@/navigation/use-email-link-navigation';
import { useQuickAction } from '@/navigation/use-quick-action';

/** Effects that outlive every screen. They live in a leaf, so their updates re-render nothing else. */
export function AppEffects(): null {
  useEntitlementSync();
  useEmailLinkNavigation();
  useCommunityEvents();
  useQuickAction();
  return null;
}

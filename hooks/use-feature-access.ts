import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { PremiumFeature } from '@/domain/entitlement';

import { useEntitlement } from './use-entitlement';

interface FeatureAccess {
  hasAccess: boolean;
  /** Opens the paywall above the calling screen, which keeps its state. */
  openPaywall: () => void;
}

/** The app's one premium check. It reads the cached entitlement, so it works offline. */
export function useFeatureAccess(feature: PremiumFeature): FeatureAccess {
  const navigation = useNavigation();
  const openPaywall = useCallback(() => {
    // A refusal can arrive after the user has opened SOS or crisis help.
    if (navigation.isFocused()) navigation.navigate('Paywall', { feature });
  }, [feature, navigation]);
  return { hasAccess: useEntitlement().isPremium, openPaywall };
}

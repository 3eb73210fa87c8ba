import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutNotice } from '@/components/billing/checkout-notice';
import { LegalLinks } from '@/components/billing/legal-links';
import { PaywallHero } from '@/components/billing/paywall-hero';
import { PlanPicker } from '@/components/billing/plan-picker';
import { PurchaseButton } from '@/components/billing/purchase-button';
import { SubscribedState } from '@/components/billing/subscribed-state';
import { TierComparison } from '@/components/billing/tier-comparison';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import type { PremiumFeature } from '@/domain/entitlement';
import type { SubscriptionPlan } from '@/domain/offers';
import { useCheckout } from '@/hooks/use-checkout';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useOffers } from '@/hooks/use-offers';

type PaywallScreenProps = StaticScreenProps<{ feature?: PremiumFeature } | undefined>;

export function PaywallScreen({ route }: PaywallScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const isOffline = useIsOffline();
  const checkout = useCheckout();
  const { offers, reloadOffers } = useOffers();
  const { isPremium } = useEntitlement();
  const [wasPremiumOnOpen] = useState(isPremium);
  const [selectedPlan, setSelectedPlan] = useState<SubscriptionPlan>();
  const offer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];
  const feature = route.params?.feature;
  const isOpenedByChat = feature === 'unlimitedChat';
  const hero = <PaywallHero checkout={checkout} canRestore={!isPremium} isOpenedByChat={isOpenedByChat} />;

  if (isPremium) {
    return (
      <Screen
        hero={hero}
        footer={<Button label={t('common.continue')} onPress={() => navigation.goBack()} />}
      >
        <SubscribedState isNewSubscriber={!wasPremiumOnOpen} />
      </Screen>
    );
  }

  // Where space is limited, a pinned purchase button would cover the plans or the crisis help.
  const hasNotice = isOffline || (checkout.outcome !== null && checkout.outcome !== 'cancelled');
  const isSpaceLimited = isCompact || isLargeText || isOpenedByChat || hasNotice;
  const comparison = <TierComparison highlightedFeature={feature} />;
  const actions = (
    <Column>
      <PurchaseButton
        offer={offer}
        isLoadingOffers={offers === null}
        checkout={checkout}
        onReloadOffers={reloadOffers}
      />
      <LegalLinks />
    </Column>
  );
  return (
    <Screen
      hero={hero}
      footer={!isSpaceLimited && actions}
      gap="md"
      contentKey={checkout.outcome ?? undefined}
    >
      <CheckoutNotice checkout={checkout} />
      <OfflineBanner />
      {!isSpaceLimited && comparison}
      <PlanPicker
        offers={offers}
        selectedPlan={offer?.plan}
        disabled={checkout.runningAction !== null}
        onSelect={setSelectedPlan}
      />
      {isSpaceLimited && actions}
      {isSpaceLimited && comparison}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutNotice } from '@/components/billing/checkout-notice';
import { LegalLinks } from '@/components/billing/legal-links';
import { ManageSubscriptionRow } from '@/components/billing/manage-subscription-row';
import { RestorePurchasesRow } from '@/components/billing/restore-purchases-row';
import { SubscriptionCard } from '@/components/billing/subscription-card';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCheckout } from '@/hooks/use-checkout';
import { useEntitlement } from '@/hooks/use-entitlement';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkout = useCheckout();
  const { isPremium } = useEntitlement();
  return (
    <Screen
      header={<ScreenHeader title={t('billing.subscription.title')} />}
      footer={
        !isPremium && (
          <Button
            icon="crown"
            label={t('billing.seePremium')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }
    >
      <OfflineBanner />
      <SubscriptionCard />
      <CheckoutNotice checkout={checkout} />
      <ListGroup footnote={t('billing.subscription.footnote')}>
        <ManageSubscriptionRow />
        <RestorePurchasesRow checkout={checkout} />
      </ListGroup>
      <LegalLinks />
    </Screen>
  );
}

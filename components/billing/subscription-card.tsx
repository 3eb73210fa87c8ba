import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CardHeader } from '@/components/ui/card-header';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { radii, space } from '@/constants/theme';
import { findPlan } from '@/domain/offers';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useSubscriptionSummary } from '@/hooks/use-subscription-summary';

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { isPremium, productId, store } = useEntitlement();
  const { title, detail } = useSubscriptionSummary();
  const plan = findPlan(productId);
  const planAndStore =
    isPremium && plan && store
      ? t('billing.subscription.planAndStore', {
          plan: t(`billing.plans.${plan}.name`),
          store: t(`billing.subscription.stores.${store}`),
        })
      : undefined;
  return (
    <GradientSurface hasPattern style={styles.card}>
      <CardHeader
        icon={isPremium ? 'crown' : 'sprout-outline'}
        tone="accent"
        title={title}
        titleProps={{ role: 'heading', variant: 'subtitle' }}
        subtitle={planAndStore}
      />
      <AppText>{detail}</AppText>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.gutter, borderRadius: radii.feature },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { radii, space } from '@/constants/theme';
import { findPlan } from '@/domain/offers';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useSubscriptionSummary } from '@/hooks/use-subscription-summary';

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { isPremium, productId, store } = useEntitlement();
  const { title, detail } = useSubscriptionSummary();
  const plan = findPlan(productId);
  return (
    <GradientSurface hasPattern style={styles.card}>
      <Row gap="md">
        <IconTile icon={isPremium ? 'crown' : 'sprout-outline'} tone="accent" />
        <Column flex={1}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {isPremium && plan && store && (
            <AppText variant="caption" color="textSecondary">
              {t('billing.subscription.planAndStore', {
                plan: t(`billing.plans.${plan}.name`),
                store: t(`billing.subscription.stores.${store}`),
              })}
            </AppText>
          )}
        </Column>
      </Row>
      <AppText>{detail}</AppText>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.gutter, borderRadius: radii.feature },
});

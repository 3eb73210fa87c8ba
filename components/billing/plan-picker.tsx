import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii, sizes, space } from '@/constants/theme';
import { formatMonthlyPrice, type Offer, type SubscriptionPlan, PLANS } from '@/domain/offers';

const MIN_CARD_WIDTH = 130;
const SKELETON_HEIGHT = 98;

interface PlanPickerProps {
  /** Null while loading; empty when the store is unavailable. */
  offers: Offer[] | null;
  selectedPlan: SubscriptionPlan | undefined;
  disabled: boolean;
  onSelect: (plan: SubscriptionPlan) => void;
}

export function PlanPicker({ offers, selectedPlan, disabled, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  if (offers === null) return <PlanSkeleton />;
  if (offers.length === 0) {
    return (
      <Notice
        tone="accent"
        icon="store-off-outline"
        {...t('billing.storeUnavailable', { returnObjects: true })}
      />
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('billing.planPicker')} gap="md" align="stretch" wrap>
      {offers.map((offer) => {
        const isSelected = offer.plan === selectedPlan;
        const name = t(`billing.plans.${offer.plan}.name`);
        const detail = t(`billing.plans.${offer.plan}.detail`, { monthlyPrice: formatMonthlyPrice(offer) });
        return (
          <PressableCard
            key={offer.plan}
            role="radio"
            aria-checked={isSelected}
            label={[name, offer.formattedPrice, detail].join(', ')}
            tone={isSelected ? 'primary' : undefined}
            isHighlighted={isSelected}
            disabled={disabled}
            onPress={() => onSelect(offer.plan)}
            style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
          >
            <Row justify="space-between">
              <AppText variant="caption" color="textSecondary">
                {name}
              </AppText>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'outline'}
                size={sizes.smallIcon}
              />
            </Row>
            <AppText variant="subtitle">{offer.formattedPrice}</AppText>
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </PressableCard>
        );
      })}
    </Row>
  );
}

function PlanSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="md">
        {PLANS.map((plan) => (
          <Column key={plan} flex={1}>
            <SkeletonBlock height={SKELETON_HEIGHT} radius={radii.card} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, gap: 0, paddingVertical: space.md } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { PremiumFeature } from '@/domain/entitlement';
import { useFeatureAccess } from '@/hooks/use-feature-access';

/** Shown in place of a premium feature to a user without access. */
export function LockedFeature({ feature }: { feature: PremiumFeature }): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = useFeatureAccess(feature);
  return (
    <EmptyState
      icon="crown-outline"
      title={t(`billing.locked.${feature}.title`)}
      message={t(`billing.locked.${feature}.message`)}
      action={{ label: t('billing.seePremium'), onPress: openPaywall }}
    />
  );
}

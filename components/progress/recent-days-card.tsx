import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { countRecentCleanDays } from '@/domain/progress';
import { useTrackedPeriod } from '@/hooks/use-tracked-period';

const MIN_DAY_COUNT = 2;

export function RecentDaysCard(): ReactElement | null {
  const { t } = useTranslation();
  const { cleanDayCount, dayCount } = countRecentCleanDays(useTrackedPeriod());
  if (dayCount < MIN_DAY_COUNT || cleanDayCount === 0) return null;

  const title = t('journey.recent.title', { cleanDayCount, dayCount });
  return (
    <Card>
      <Column>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('journey.recent.message')}
        </AppText>
      </Column>
      <ProgressBar label={title} fraction={cleanDayCount / dayCount} />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import type { PrayerSettings } from '@/domain/prayer-settings';
import { listPrayers } from '@/domain/prayer-times';
import { usePrayerFormat } from '@/hooks/use-prayer-format';
import { useToday } from '@/hooks/use-today';

import { EstimateLabel } from './estimate-label';

export function PrayerTimesPreview({ settings }: { settings: PrayerSettings }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime, describePrayer } = usePrayerFormat(settings.tz);
  const prayers = listPrayers(useToday(settings.tz), settings);

  return (
    <Row gap="xs" align="flex-start" justify="space-between" wrap>
      {prayers.map((occurrence) => (
        <Column
          key={occurrence.prayer}
          accessible
          role="group"
          aria-label={describePrayer(occurrence)}
          align="center"
        >
          <AppText variant="caption" color="textSecondary">
            {t(`prayer.names.${occurrence.prayer}`)}
          </AppText>
          <AppText variant="heading">{formatShortTime(occurrence.startAt)}</AppText>
          {occurrence.isEstimated && <EstimateLabel />}
        </Column>
      ))}
    </Row>
  );
}

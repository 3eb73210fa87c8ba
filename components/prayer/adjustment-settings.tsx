import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Stepper } from '@/components/ui/stepper';
import { getLocalDate } from '@/domain/local-date';
import { MAX_OFFSET_MINUTES, type PrayerAdjustments, type PrayerSettings } from '@/domain/prayer-settings';
import { listPrayers } from '@/domain/prayer-times';
import { useNow } from '@/hooks/use-now';
import { usePrayerFormat } from '@/hooks/use-prayer-format';
import { usePrayerSettingsActions } from '@/hooks/use-prayer-settings';

interface AdjustmentSettingsProps {
  adjustments: PrayerAdjustments;
  settings: PrayerSettings;
}

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

export function AdjustmentSettings({ adjustments, settings }: AdjustmentSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = usePrayerFormat(settings.tz);
  const { changeCalculation } = usePrayerSettingsActions();
  const prayers = listPrayers(getLocalDate(useNow(), settings.tz), settings);

  return (
    <ListGroup title={t('prayer.settings.adjustments')} footnote={t('prayer.settings.adjustmentsNote')}>
      {prayers.map(({ prayer, startAt, isEstimated }) => (
        <ListRow
          key={prayer}
          title={t(`prayer.names.${prayer}`)}
          subtitle={
            isEstimated ? t('prayer.estimatedTime', { time: formatTime(startAt) }) : formatTime(startAt)
          }
          trailing={
            <Stepper
              label={t('prayer.settings.adjustmentLabel', { prayer: t(`prayer.names.${prayer}`) })}
              value={adjustments[prayer]}
              valueText={formatSigned(adjustments[prayer])}
              min={-MAX_OFFSET_MINUTES}
              max={MAX_OFFSET_MINUTES}
              onChange={(minutes) =>
                changeCalculation({ prayerAdjustments: { ...adjustments, [prayer]: minutes } })
              }
            />
          }
        />
      ))}
    </ListGroup>
  );
}

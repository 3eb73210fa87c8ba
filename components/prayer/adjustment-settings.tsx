import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { Stepper } from '@/components/ui/stepper';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { MAX_OFFSET_MINUTES, type PrayerAdjustments, type PrayerSettings } from '@/domain/prayer-settings';
import { listPrayers } from '@/domain/prayer-times';
import { usePrayerFormat } from '@/hooks/use-prayer-format';
import { usePrayerSettingsActions } from '@/hooks/use-prayer-settings';
import { useToday } from '@/hooks/use-today';

import { EstimateLabel } from './estimate-label';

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
  const prayers = listPrayers(useToday(settings.tz), settings);

  return (
    <ListGroup title={t('prayer.settings.adjustments')} footnote={t('prayer.settings.adjustmentsNote')}>
      {prayers.map(({ prayer, startAt, isEstimated }) => (
        <WrappingRow key={prayer}>
          <Column>
            <AppText variant="heading">{t(`prayer.names.${prayer}`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatTime(startAt)}
            </AppText>
            {isEstimated && <EstimateLabel />}
          </Column>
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
        </WrappingRow>
      ))}
    </ListGroup>
  );
}

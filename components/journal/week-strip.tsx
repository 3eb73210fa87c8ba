import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { getMoodAppearance } from '@/constants/moods';
import type { SeriesDay } from '@/domain/journal/check-in-series';
import { useDateFormat } from '@/hooks/use-date-format';

function WeekDay({ localDate, checkIn }: SeriesDay): ReactElement {
  const { t } = useTranslation();
  const { formatLocalDate } = useDateFormat();
  const date = formatLocalDate(localDate, 'weekday');
  const mood = checkIn && getMoodAppearance(checkIn.mood);
  const label = mood
    ? t('journal.chart.dayWithCheckIn', { date, mood: t(mood.labelKey), urge: checkIn.urge })
    : t('journal.chart.dayWithoutCheckIn', { date });

  return (
    <Column accessible role="img" aria-label={label} flex={1} align="center">
      <Icon name={mood?.icon ?? 'circle-small'} color={mood?.tone ?? 'outline'} />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {formatLocalDate(localDate, 'weekdayInitial')}
      </AppText>
    </Column>
  );
}

export function WeekStrip({ series }: { series: readonly SeriesDay[] }): ReactElement {
  return (
    <Row>
      {series.map((day) => (
        <WeekDay key={day.localDate} {...day} />
      ))}
    </Row>
  );
}

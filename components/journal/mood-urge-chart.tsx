import { daysInWeek } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/bar-chart';
import { Legend } from '@/components/charts/legend';
import { LineOverlay } from '@/components/charts/line-overlay';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { MAX_URGE_INTENSITY } from '@/domain/exercises';
import { MAX_MOOD } from '@/domain/journal/check-in';
import { computeAverages, computePeriodAverages, type SeriesDay } from '@/domain/journal/check-in-series';
import { useDateFormat } from '@/hooks/use-date-format';

/** More bars than this are too narrow to read. */
const MAX_DAILY_BAR_COUNT = 31;

interface MoodUrgeChartProps {
  /** Ends today. */
  series: readonly SeriesDay[];
  /** Replaces the date labels. */
  axis?: ReactNode;
}

export function MoodUrgeChart({ series, axis }: MoodUrgeChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatLocalDate } = useDateFormat();
  const [firstDay] = series;
  const { mood, urge } = computeAverages(series);
  const dayCount = series.length;
  const checkInCount = series.filter(({ checkIn }) => checkIn).length;
  const isWeekly = dayCount > MAX_DAILY_BAR_COUNT;
  const periods = computePeriodAverages(series, isWeekly ? daysInWeek : 1);

  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <AppText role="heading" variant="heading">
          {t('journal.chart.title', { dayCount })}
        </AppText>
        {checkInCount > 0 && (
          <Legend
            items={[
              { label: t('journal.chart.mood'), icon: 'circle', color: 'success' },
              { label: t('journal.chart.urge'), icon: 'square-rounded', color: 'chartBar' },
            ]}
          />
        )}
      </Row>
      {firstDay && mood !== null && urge !== null ? (
        <>
          <BarChart
            label={t('journal.chart.summary', { mood, urge, checkInCount, dayCount })}
            values={periods.map((period) => period.urge)}
            maxValue={MAX_URGE_INTENSITY}
            axisLabels={
              axis ? undefined : [formatLocalDate(firstDay.localDate, 'shortDate'), t('common.today')]
            }
          >
            <LineOverlay
              fractions={periods.map((period) => period.mood && (period.mood - 1) / (MAX_MOOD - 1))}
            />
          </BarChart>
          {axis}
          {isWeekly && (
            <AppText variant="caption" color="textSecondary">
              {t('journal.chart.weekly')}
            </AppText>
          )}
        </>
      ) : (
        <AppText color="textSecondary">{t('journal.chart.empty')}</AppText>
      )}
    </Column>
  );
}

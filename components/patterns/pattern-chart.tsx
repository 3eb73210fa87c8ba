import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/bar-chart';
import { AppText } from '@/components/ui/app-text';
import { MAX_URGE_INTENSITY } from '@/domain/exercises';
import {
  type HoursPattern,
  MIN_HIGH_URGE_LEVEL,
  type Pattern,
  type TrendPattern,
  type WeekdaysPattern,
} from '@/domain/programme/patterns';
import { useDateFormat } from '@/hooks/use-date-format';
import { usePatternFormat } from '@/hooks/use-pattern-format';

import { TriggersChart } from './triggers-chart';

// The axis starts in the morning, so that a night is not split between its two ends.
const CHART_HOURS = Array.from({ length: 24 }, (_, index) => (index + 6) % 24);
const AXIS_HOURS = [6, 12, 18, 0, 6];
const CHART_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

interface HistogramProps {
  pattern: HoursPattern | WeekdaysPattern;
  /** In display order. */
  bins: readonly number[];
  axisLabels: readonly string[];
  formatBin: (bin: number) => string;
}

function Histogram({ pattern, bins, axisLabels, formatBin }: HistogramProps): ReactElement {
  const { t } = useTranslation();
  const getCount = (bin: number): number => pattern.countsByBin[bin] ?? 0;
  const descriptions = bins.filter(getCount).map((bin) => `${formatBin(bin)}, ${getCount(bin)}`);
  return (
    <BarChart
      label={t(`programme.patterns.${pattern.kind}.chart`, { values: descriptions.join('; ') })}
      values={bins.map(getCount)}
      highlightedIndexes={pattern.isSignificant ? pattern.bins.map((bin) => bins.indexOf(bin)) : []}
      axisLabels={axisLabels}
    />
  );
}

function TrendChart({ pattern }: { pattern: TrendPattern }): ReactElement {
  const { t } = useTranslation();
  const { formatLocalDate } = useDateFormat();
  const { dates, earlierLevels, laterLevels } = pattern;
  const levels = [...earlierLevels, ...laterLevels];
  return (
    <BarChart
      label={t('programme.patterns.trend.chart', { values: levels.join(', ') })}
      values={levels}
      maxValue={MAX_URGE_INTENSITY}
      highlightedIndexes={laterLevels.map((_, index) => earlierLevels.length + index)}
      axisLabels={[...dates.slice(0, 1), ...dates.slice(-1)].map((date) =>
        formatLocalDate(date, 'shortDate'),
      )}
    />
  );
}

export function PatternChart({ pattern }: { pattern: Pattern }): ReactElement {
  const { t } = useTranslation();
  const { formatHour, formatWeekdays } = usePatternFormat();
  const formatWeekday = (weekday: number): string => formatWeekdays([weekday]);

  switch (pattern.kind) {
    case 'hours':
      return (
        <Histogram
          pattern={pattern}
          bins={CHART_HOURS}
          axisLabels={AXIS_HOURS.map(formatHour)}
          formatBin={formatHour}
        />
      );
    case 'weekdays':
      return (
        <>
          <Histogram
            pattern={pattern}
            bins={CHART_WEEKDAYS}
            axisLabels={CHART_WEEKDAYS.map((weekday) => formatWeekday(weekday).charAt(0))}
            formatBin={formatWeekday}
          />
          <AppText variant="caption" color="textSecondary">
            {t('programme.patterns.weekdays.footnote', { level: MIN_HIGH_URGE_LEVEL })}
          </AppText>
        </>
      );
    case 'triggers':
      return <TriggersChart pattern={pattern} />;
    case 'trend':
      return <TrendChart pattern={pattern} />;
  }
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StatTiles } from '@/components/ui/stat-tiles';
import { buildCheckInSeries, computeAverages } from '@/domain/journal/check-in-series';
import type { LocalDate } from '@/domain/local-date';
import { useCheckIns } from '@/hooks/use-synced-records';

import { MoodUrgeChart } from './mood-urge-chart';
import { WeekStrip } from './week-strip';

const RANGES = ['week', 'month', 'quarter'] as const;
const RANGE_DAY_COUNTS = { week: 7, month: 30, quarter: 90 };
const AVERAGE_NAMES = ['mood', 'urge', 'prayers'] as const;

export function JournalOverview({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<(typeof RANGES)[number]>('week');
  const series = buildCheckInSeries(useCheckIns(), today, RANGE_DAY_COUNTS[range]);
  const averages = computeAverages(series);
  const stats = AVERAGE_NAMES.flatMap((name) => {
    const average = averages[name];
    return average === null
      ? []
      : [{ value: average.toFixed(1), label: t(`journal.chart.averages.${name}`) }];
  });

  return (
    <Column gap="md">
      <Card>
        <MoodUrgeChart series={series} axis={range === 'week' && <WeekStrip series={series} />} />
        <SegmentedControl
          options={RANGES.map((value) => ({
            value,
            label: t('common.days', { count: RANGE_DAY_COUNTS[value] }),
          }))}
          value={range}
          onChange={setRange}
        />
      </Card>
      {stats.length > 0 && <StatTiles stats={stats} />}
    </Column>
  );
}

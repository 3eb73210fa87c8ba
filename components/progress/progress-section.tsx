import type { ReactElement } from 'react';

import { MoodUrgeChart } from '@/components/journal/mood-urge-chart';
import { NextLessonCard } from '@/components/lessons/next-lesson-card';
import { PatternsRow } from '@/components/patterns/patterns-row';
import { PlansRow } from '@/components/plans/plans-row';
import { KeptProgress } from '@/components/relapse/kept-progress';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { buildCheckInSeries } from '@/domain/journal/check-in-series';
import { useCheckIns } from '@/hooks/use-synced-records';
import { useToday } from '@/hooks/use-today';

import { CalendarCard } from './calendar-card';
import { PastStreaksPreview } from './past-streaks-preview';
import { PracticeTotals } from './practice-totals';
import { RecentDaysCard } from './recent-days-card';
import { SectionScrollView } from './section-scroll-view';

const CHART_DAY_COUNT = 14;

export function ProgressSection(): ReactElement {
  const series = buildCheckInSeries(useCheckIns(), useToday(), CHART_DAY_COUNT);
  return (
    <SectionScrollView>
      <KeptProgress />
      <RecentDaysCard />
      <Card>
        <MoodUrgeChart series={series} />
      </Card>
      <CalendarCard />
      <ListGroup>
        <PatternsRow />
        <PlansRow />
      </ListGroup>
      <NextLessonCard />
      <PracticeTotals />
      <PastStreaksPreview />
    </SectionScrollView>
  );
}

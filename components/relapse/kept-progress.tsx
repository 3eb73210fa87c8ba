import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/stat-tiles';
import { computeBestStreakDays, computeTotalCleanDays } from '@/domain/streaks';
import { useNow } from '@/hooks/use-now';
import { useAwards, useStreaks } from '@/hooks/use-streaks';

/** The totals that a relapse does not reset. */
export function KeptProgress(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const streaks = useStreaks();
  const awardCount = useAwards(now).length;
  const cleanDayCount = computeTotalCleanDays(streaks, now);
  return (
    <StatTiles
      stats={[
        { value: cleanDayCount, label: t('relapse.cleanDays', { count: cleanDayCount }) },
        { value: computeBestStreakDays(streaks, now), label: t('relapse.bestStreak') },
        { value: awardCount, label: t('relapse.certificates', { count: awardCount }) },
      ]}
    />
  );
}

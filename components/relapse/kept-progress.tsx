import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/stat-tiles';
import { previewRelapse } from '@/domain/streak-history';
import { computeBestStreakDays, computeTotalCleanDays } from '@/domain/streaks';
import { useNow } from '@/hooks/use-now';
import { useAwards, useStreaks } from '@/hooks/use-streaks';

/** The totals that a relapse does not reset. `relapseAt` previews them after an unsaved relapse. */
export function KeptProgress({ relapseAt }: { relapseAt?: Date | null }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const savedStreaks = useStreaks();
  const streaks = relapseAt ? previewRelapse(savedStreaks, relapseAt) : savedStreaks;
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

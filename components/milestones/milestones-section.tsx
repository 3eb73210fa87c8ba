import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SectionScrollView } from '@/components/progress/section-scroll-view';
import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { listMilestoneStatuses } from '@/domain/milestone-status';
import { computeStreakLength } from '@/domain/streaks';
import { useNow } from '@/hooks/use-now';
import { useAwards, useCurrentStreak } from '@/hooks/use-streaks';

import { MilestoneTile } from './milestone-tile';

/** Larger text does not fit three columns. */
const MAX_GRID_FONT_SCALE = 1.3;

export function MilestonesSection(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useWindowDimensions().fontScale > MAX_GRID_FONT_SCALE;
  const now = useNow();
  const streak = useCurrentStreak();
  const statuses = listMilestoneStatuses(useAwards(now), streak ? computeStreakLength(streak, now) : 0);

  return (
    <SectionScrollView>
      <AppText color="textSecondary">{t('milestones.introduction')}</AppText>
      <Row wrap gap="sm" align="stretch">
        {statuses.map((status) => (
          <MilestoneTile
            key={status.days}
            {...status}
            now={now}
            isWide={hasLargeText || status === statuses.at(-1)}
          />
        ))}
      </Row>
    </SectionScrollView>
  );
}

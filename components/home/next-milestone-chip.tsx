import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { findNextMilestone } from '@/domain/milestones';
import { useClockSelector } from '@/hooks/use-clock-selector';

interface NextMilestoneChipProps {
  startAt: Date;
  onPress: () => void;
}

export function NextMilestoneChip({ startAt, onPress }: NextMilestoneChipProps): ReactElement {
  const { t } = useTranslation();
  const label = useClockSelector((now) => {
    const milestone = findNextMilestone(startAt, now);
    if (milestone === null) return t('home.allMilestones');
    if (milestone.days === 1) return t('home.firstMilestone');
    return t('home.nextMilestone', { count: milestone.remainingDays, days: milestone.days });
  });

  return <Chip icon="octagram" iconColor="accent" label={label} onPress={onPress} />;
}

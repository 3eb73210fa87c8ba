import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/stat-tiles';
import { useSosSessions, useToolSessions } from '@/hooks/use-synced-records';

export function PracticeTotals(): ReactElement {
  const { t } = useTranslation();
  const sosCount = useSosSessions().filter(({ outcome }) => outcome === 'completed').length;
  const exerciseCount = useToolSessions().length;
  return (
    <StatTiles
      stats={[
        { value: sosCount, label: t('journey.stats.sosCompleted') },
        { value: exerciseCount, label: t('journey.stats.exercises', { count: exerciseCount }) },
      ]}
    />
  );
}

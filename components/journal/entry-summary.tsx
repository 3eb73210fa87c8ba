import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { CardHeader } from '@/components/ui/card-header';
import { getMoodAppearance } from '@/constants/moods';
import type { EntryDescription } from '@/hooks/use-entry-description';

export function EntrySummary({
  mood,
  date,
  answers,
  triggers,
}: EntryDescription & { mood: number }): ReactElement {
  const { icon, tone } = getMoodAppearance(mood);
  return (
    <CardHeader icon={icon} tone={tone} title={date} subtitle={answers}>
      {triggers !== '' && (
        <AppText variant="smallLabel" color="primary">
          {triggers}
        </AppText>
      )}
    </CardHeader>
  );
}

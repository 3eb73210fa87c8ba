import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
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
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column flex={1}>
        <AppText variant="heading">{date}</AppText>
        <AppText variant="caption" color="textSecondary">
          {answers}
        </AppText>
        {triggers !== '' && (
          <AppText variant="smallLabel" color="primary">
            {triggers}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

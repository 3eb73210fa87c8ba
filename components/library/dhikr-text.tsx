import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { getSource } from '@/data/source-catalogue';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';

import { CitationChip, type CitationChipProps } from './citation-chip';
import { SourceArabic } from './source-arabic';

/** A short phrase to repeat during an exercise. */
export function DhikrText(chipProps: CitationChipProps): ReactElement {
  const source = getSource(chipProps.sourceId);
  const fontSize = useIsCompactScreen() ? 22 : 28;
  return (
    <Column gap="xs">
      <SourceArabic source={source} fontSize={fontSize} color="accent" isCentered />
      <AppText variant="label" isCentered>
        {source.transliteration}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {source.translation}
      </AppText>
      <Column align="center">
        <CitationChip {...chipProps} />
      </Column>
    </Column>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { getSource } from '@/data/source-catalogue';
import { useCitationLabel } from '@/hooks/use-citation-label';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';

import { CitationChip, type CitationChipProps } from './citation-chip';
import { SourceArabic } from './source-arabic';

interface DhikrTextProps extends CitationChipProps {
  /** False outside the navigator, where the source cannot open. */
  isCitationLinked?: boolean;
}

/** A short phrase to repeat during an exercise. */
export function DhikrText({ isCitationLinked = true, ...chipProps }: DhikrTextProps): ReactElement {
  const source = getSource(chipProps.sourceId);
  const citation = useCitationLabel(source);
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
        {isCitationLinked ? (
          <CitationChip {...chipProps} />
        ) : (
          <AppText variant="smallLabel" color="textSecondary">
            {citation}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { getSource } from '@/data/source-catalogue';

import { CitationChip, type CitationChipProps } from './citation-chip';
import { SourceArabic } from './source-arabic';

const LONG_ARABIC_LENGTH = 140;

interface SourceQuoteProps extends CitationChipProps {
  /** Shows only the translation and the citation, on a tinted card. */
  isCompact?: boolean;
}

export function SourceQuote({ isCompact = false, ...chipProps }: SourceQuoteProps): ReactElement {
  const source = getSource(chipProps.sourceId);

  if (isCompact) {
    return (
      <Card tone="accent">
        <Column gap="xs" align="flex-start">
          <AppText>{source.translation}</AppText>
          <CitationChip {...chipProps} />
        </Column>
      </Card>
    );
  }
  return (
    <Column gap="sm">
      <SourceArabic
        source={source}
        fontSize={source.arabic.length > LONG_ARABIC_LENGTH ? 21 : 24}
        isCentered
      />
      {source.transliteration !== null && (
        <AppText variant="label" isCentered>
          {source.transliteration}
        </AppText>
      )}
      <AppText color="textSecondary" isCentered>
        {source.translation}
      </AppText>
      <Column align="center">
        <CitationChip {...chipProps} />
      </Column>
    </Column>
  );
}

import type { ComponentProps, ReactElement } from 'react';

import { ArabicText } from '@/components/ui/arabic-text';
import { getDisplayArabic, type Source } from '@/domain/source';

interface SourceArabicProps extends Omit<ComponentProps<typeof ArabicText>, 'children' | 'isQuran'> {
  source: Source;
}

/** Chooses the font by collection, because a dua from the Quran also has Uthmani spelling. */
export function SourceArabic({ source, ...textProps }: SourceArabicProps): ReactElement {
  return (
    <ArabicText isQuran={source.collection === 'quran'} {...textProps}>
      {getDisplayArabic(source)}
    </ArabicText>
  );
}

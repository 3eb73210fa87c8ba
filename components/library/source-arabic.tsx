import type { ComponentProps, ReactElement } from 'react';

import { ArabicText } from '@/components/ui/arabic-text';
import type { Source } from '@/domain/source';

/** Tanzil puts a space before each pause mark, where a line break would separate it from its word. */
const SPACE_BEFORE_PAUSE_MARK = / (?=[\u06d6-\u06db])/g;

interface SourceArabicProps extends Omit<ComponentProps<typeof ArabicText>, 'children' | 'isQuran'> {
  source: Source;
}

/** Chooses the font by collection, because a dua from the Quran also has Uthmani spelling. */
export function SourceArabic({ source, ...textProps }: SourceArabicProps): ReactElement {
  return (
    <ArabicText isQuran={source.collection === 'quran'} {...textProps}>
      {source.arabic.replace(SPACE_BEFORE_PAUSE_MARK, '\u00a0')}
    </ArabicText>
  );
}

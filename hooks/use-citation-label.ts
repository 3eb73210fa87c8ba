import { useTranslation } from 'react-i18next';

import type { Source } from '@/domain/source';

/** Returns the citation in `field`, labelled when `source` is an excerpt. */
export function useCitationLabel(source: Source, field: 'ref' | 'shortRef' = 'shortRef'): string {
  const { t } = useTranslation();
  return source.isExcerpt ? t('library.excerptCitation', { citation: source[field] }) : source[field];
}

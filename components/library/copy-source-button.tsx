import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { Source } from '@/domain/source';
import { useCitationLabel } from '@/hooks/use-citation-label';
import { useCopyText } from '@/hooks/use-copy-text';

/** The copied text omits the app's name, because it is likely to be pasted where others read it. */
export function CopySourceButton({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const citation = useCitationLabel(source, 'ref');

  async function copySource(): Promise<void> {
    const text = [source.arabic, source.transliteration, source.translation, citation]
      .filter(Boolean)
      .join('\n\n');
    await copyText(text, t('library.source.copied'));
  }

  return <IconButton icon="content-copy" label={t('library.source.copy')} onPress={copySource} />;
}

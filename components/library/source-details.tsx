import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import type { Source } from '@/domain/source';
import { useCitationLabel } from '@/hooks/use-citation-label';

function Detail({ label, value }: { label: string; value: string | null }): ReactElement | null {
  if (value === null) return null;
  return (
    <Column accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </Column>
  );
}

export function SourceDetails({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const citation = useCitationLabel(source, 'ref');
  return (
    <Card>
      <Detail label={t('library.source.citation')} value={citation} />
      <Detail label={t('library.source.speaker')} value={source.speaker} />
      <Detail label={t('library.source.narrator')} value={source.narrator} />
      {source.collection !== 'quran' && (
        <Detail label={t('library.source.grading')} value={source.grading ?? t('library.source.ungraded')} />
      )}
      <Detail
        label={t('library.source.topics')}
        value={source.topics.map((topic) => t(`library.topics.${topic}`)).join(', ')}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '@/api/endpoints.generated';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { privacy } from '@/constants/strings/privacy';
import { useAnnouncement } from '@/hooks/use-announcement';

const COLLECTIONS = Object.keys(privacy.import.collections) as (keyof ImportSummary)[];

export function ImportResult({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const changedCollections = COLLECTIONS.filter((collection) => summary[collection] > 0);
  const outcome = changedCollections.length > 0 ? 'done' : 'unchanged';
  const title = t(`privacy.import.${outcome}Title`);
  useAnnouncement(title);

  return (
    <>
      <EmptyState icon="check" title={title} message={t(`privacy.import.${outcome}Message`)} />
      {outcome === 'done' && (
        <ListGroup>
          {changedCollections.map((collection) => (
            <ListRow
              key={collection}
              title={t(`privacy.import.collections.${collection}`)}
              trailing={
                <AppText variant="label" color="textSecondary">
                  {summary[collection]}
                </AppText>
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

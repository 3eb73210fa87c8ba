import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import type { ModerationCase } from '@/api/endpoints.generated';
import { PagedList } from '@/components/community/paged-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useSheetSelection } from '@/hooks/use-sheet-selection';

import { CaseCard, type Resolution } from './case-card';
import { ModerationSheet } from './moderation-sheet';

const POLLING_INTERVAL_MS = 30_000;

export function ModerationQueue(): ReactElement {
  const { t } = useTranslation();
  const query = communityApi.useModerationQueueInfiniteQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const [resolveReport] = communityApi.useResolveReportMutation();
  const { selection, openSheet, sheetProps } = useSheetSelection<ModerationCase & { action: Resolution }>();

  return (
    <>
      <PagedList<ModerationCase>
        query={query}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={t('moderation.empty.queue.title')}
            message={t('moderation.empty.queue.message')}
          />
        }
        renderItem={(item) => (
          <CaseCard moderationCase={item} onResolve={(action) => openSheet({ ...item, action })} />
        )}
      />
      {selection && (
        <ModerationSheet
          {...sheetProps}
          action={selection.action}
          alias={selection.alias}
          targetType={selection.targetType}
          sendRequest={() =>
            resolveReport({
              reportId: selection.id,
              resolutionRequest: { action: selection.action },
            }).unwrap()
          }
        />
      )}
    </>
  );
}

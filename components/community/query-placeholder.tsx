import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';

export interface RemoteQuery {
  error?: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** The loading, offline or error state of a query that has no data to show. */
export function QueryPlaceholder({ query }: { query: RemoteQuery }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (query.isFetching || query.error === undefined) return <SkeletonCards />;
  if (!isOffline) return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('community.offline.title')}
      message={t('community.offline.message')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

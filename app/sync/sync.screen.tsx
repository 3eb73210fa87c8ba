import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectedOperationCard } from '@/components/sync/rejected-operation-card';
import { RestoreFromAccountButton } from '@/components/sync/restore-from-account-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { selectRejectedOperations, selectUnsentOperations } from '@/store/outbox/outbox.selectors';
import { loadHistory, selectHistoryStatus } from '@/store/records/load-history';
import { synchronize } from '@/store/sync/synchronize';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const rejectedOperations = useAppSelector(selectRejectedOperations);
  const unsentCount = useAppSelector(selectUnsentOperations).length;
  const hasHistoryError = useAppSelector(selectHistoryStatus) === 'error';
  const { run, isRunning, errorMessage } = useAsyncAction();

  async function syncNow(): Promise<void> {
    if (await run(() => dispatch(synchronize()))) showToast(t('sync.synced'));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('sync.title')} />}
      footer={
        <Button variant="secondary" label={t('sync.syncNow')} isLoading={isRunning} onPress={syncNow} />
      }
    >
      {errorMessage === undefined ? <OfflineBanner /> : <Notice tone="danger" message={errorMessage} />}
      {hasHistoryError && (
        <>
          <Notice
            tone="accent"
            message={t('sync.storage.historyError')}
            action={{ label: t('common.retry'), onPress: () => dispatch(loadHistory()) }}
          />
          <RestoreFromAccountButton />
        </>
      )}
      {rejectedOperations.length > 0 && (
        <Notice
          tone="accent"
          title={t('sync.rejected', { count: rejectedOperations.length })}
          message={t('sync.rejectedMessage')}
        />
      )}
      {rejectedOperations.map((operation) => (
        <RejectedOperationCard key={operation.id} operation={operation} />
      ))}
      {unsentCount > 0 && (
        <EmptyState
          icon="cloud-upload-outline"
          title={t('sync.waiting', { count: unsentCount })}
          message={t('sync.waitingMessage')}
        />
      )}
      {unsentCount === 0 && rejectedOperations.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('sync.upToDate')}
          message={t('sync.upToDateMessage')}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAppSelector } from '@/hooks/use-store';
import { selectRejectedOperations } from '@/store/outbox/outbox.selectors';
import { selectHistoryStatus } from '@/store/records/load-history';

/** Appears only when something needs the user: a rejected write or unreadable history. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedCount = useAppSelector(selectRejectedOperations).length;
  const hasHistoryError = useAppSelector(selectHistoryStatus) === 'error';
  if (rejectedCount === 0 && !hasHistoryError) return null;
  return (
    <Notice
      tone="accent"
      icon="cloud-alert-outline"
      message={
        rejectedCount > 0 ? t('sync.rejected', { count: rejectedCount }) : t('sync.storage.historyError')
      }
      action={{ label: t('sync.review'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useAppSelector } from '@/hooks/use-store';
import { selectRejectedOperations, selectUnsentOperations } from '@/store/outbox/outbox.selectors';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedCount = useAppSelector(selectRejectedOperations).length;
  const unsentCount = useAppSelector(selectUnsentOperations).length;
  const progressText = unsentCount > 0 ? t('sync.waiting', { count: unsentCount }) : t('sync.upToDate');
  return (
    <ListRow
      icon="cloud-sync-outline"
      tone={rejectedCount > 0 ? 'accent' : 'primary'}
      title={t('sync.title')}
      subtitle={rejectedCount > 0 ? t('sync.rejected', { count: rejectedCount }) : progressText}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

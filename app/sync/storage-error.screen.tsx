import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreFromAccountButton } from '@/components/sync/restore-from-account-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SosHeader } from '@/components/ui/sos-header';
import { useAppDispatch } from '@/hooks/use-store';
import { loadDeviceState } from '@/store/session/load-device-state';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen header={<SosHeader />} footer={<RestoreFromAccountButton />}>
      <EmptyState
        icon="database-alert-outline"
        title={t('sync.storage.title')}
        message={t('sync.storage.message')}
        action={{ label: t('common.retry'), onPress: () => dispatch(loadDeviceState()) }}
      />
    </Screen>
  );
}

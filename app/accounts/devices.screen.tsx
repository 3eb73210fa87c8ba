import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDevicesQuery, useSignOutOtherDevicesMutation } from '@/api/endpoints.generated';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { RequestSheet } from '@/components/ui/request-sheet';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useDateFormat } from '@/hooks/use-date-format';
import { useErrorMessage } from '@/hooks/use-error-message';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useListDevicesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [signOutOtherDevices] = useSignOutOtherDevicesMutation();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const hasOtherDevices = data?.items.some(({ isCurrent }) => !isCurrent);

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.devices.title')} />}
      footer={
        hasOtherDevices && (
          <Button
            variant="danger"
            label={t('accounts.devices.signOutOthers')}
            onPress={() => setIsConfirmOpen(true)}
          />
        )
      }
    >
      {!data &&
        (error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <SkeletonCards count={1} />
        ))}
      {data && <OfflineBanner />}
      {data && (
        <ListGroup footnote={hasOtherDevices ? undefined : t('accounts.devices.onlyThis')}>
          {data.items.map(({ id, deviceName, isCurrent, lastUsedAt }) => (
            <ListRow
              key={id}
              icon={isCurrent ? 'cellphone-check' : 'cellphone'}
              tone={isCurrent ? 'success' : 'primary'}
              title={deviceName ?? t('accounts.devices.unnamed')}
              subtitle={
                isCurrent
                  ? t('accounts.devices.current')
                  : t('accounts.devices.lastUsed', { date: formatDate(lastUsedAt, 'mediumDate') })
              }
            />
          ))}
        </ListGroup>
      )}
      <RequestSheet
        isOpen={isConfirmOpen}
        onClose={() => setIsConfirmOpen(false)}
        title={t('accounts.devices.confirmTitle')}
        message={t('accounts.devices.confirmMessage')}
        confirmLabel={t('accounts.devices.confirm')}
        isDestructive
        successMessage={t('accounts.devices.done')}
        sendRequest={() => signOutOtherDevices().unwrap().then(refetch)}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManageSubscriptionRow } from '@/components/billing/manage-subscription-row';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PageTitle } from '@/components/ui/page-title';
import { RequestSheet } from '@/components/ui/request-sheet';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppDispatch } from '@/hooks/use-store';
import { deleteAccount } from '@/store/privacy/account-data';

const CONSEQUENCES = [
  { name: 'records', icon: 'eraser' },
  { name: 'devices', icon: 'cellphone-off' },
  { name: 'posts', icon: 'account-off-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('privacy.deletion.title')} />}
      footer={
        <Button variant="danger" label={t('privacy.deletion.action')} onPress={() => setIsConfirming(true)} />
      }
    >
      <OfflineBanner />
      <PageTitle title={t('privacy.deletion.heading')} subtitle={t('privacy.deletion.message')} />
      <Notice
        tone="accent"
        title={t('privacy.deletion.subscriptionTitle')}
        message={t('privacy.deletion.subscription')}
      />
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`privacy.deletion.${name}.title`)}
            subtitle={t(`privacy.deletion.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="tray-arrow-down"
          title={t('privacy.deletion.exportFirst')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ManageSubscriptionRow />
      </ListGroup>
      <RequestSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('privacy.deletion.confirmTitle')}
        message={t('privacy.deletion.confirmMessage')}
        confirmLabel={t('privacy.deletion.confirm')}
        successMessage={t('privacy.deletion.done')}
        isDestructive
        sendRequest={() => dispatch(deleteAccount())}
      />
    </Screen>
  );
}

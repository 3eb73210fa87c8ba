import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPinNotice } from '@/components/accounts/account-pin-notice';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useProfile } from '@/hooks/use-profile';
import { useAppSelector } from '@/hooks/use-store';
import { selectRecoveryMethods } from '@/store/records/profile.selectors';

export function AccountSafetyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasEmail, hasPin, hasRecoveryCode } = useProfile() ?? {};
  const recoveryMethods = useAppSelector(selectRecoveryMethods);
  return (
    <Screen header={<ScreenHeader title={t('accounts.safety.title')} />}>
      <OfflineBanner />
      {recoveryMethods === 'none' ? (
        <Notice tone="accent" message={t('accounts.safety.unprotected')} />
      ) : (
        <Notice
          tone="success"
          title={t(`accounts.safety.${recoveryMethods}`)}
          message={t('accounts.safety.protected')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="email-outline"
          tone={hasEmail ? 'success' : 'primary'}
          title={t(hasEmail ? 'accounts.safety.changeEmail' : 'accounts.safety.addEmail')}
          subtitle={t(hasPin ? 'accounts.safety.emailWithPinSubtitle' : 'accounts.safety.emailSubtitle')}
          onPress={() => navigation.navigate('AttachEmail')}
        />
        <ListRow
          icon="key-outline"
          tone={hasRecoveryCode ? 'success' : 'primary'}
          title={t(hasRecoveryCode ? 'accounts.safety.replaceCode' : 'accounts.recovery.create')}
          subtitle={t('accounts.safety.codeSubtitle')}
          onPress={() => navigation.navigate('RecoveryCode')}
        />
      </ListGroup>
      <AccountPinNotice />
    </Screen>
  );
}

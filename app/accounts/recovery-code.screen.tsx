import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodeSetup } from '@/components/accounts/recovery-code-setup';
import { useToast } from '@/hooks/use-toast';

export function RecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();

  function finishSetup(): void {
    showToast(t('accounts.recovery.confirmed'));
    navigation.goBack();
  }

  return <RecoveryCodeSetup message={t('accounts.recovery.introMessage')} onConfirmed={finishSetup} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodePrompt } from '@/components/accounts/recovery-code-prompt';
import { useAppDispatch } from '@/hooks/use-store';
import { signInWithRecoveryCode } from '@/store/session/sign-in';

export function RecoverySignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <RecoveryCodePrompt
      title={t('accounts.recovery.signInTitle')}
      subtitle={t('accounts.recovery.signInSubtitle')}
      submitLabel={t('accounts.email.signIn')}
      onSubmit={(recoveryCode) => dispatch(signInWithRecoveryCode(recoveryCode))}
    />
  );
}

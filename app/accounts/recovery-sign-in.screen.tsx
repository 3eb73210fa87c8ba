import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptScreen } from '@/components/accounts/prompt-screen';
import { RECOVERY_CODE_FIELD } from '@/components/accounts/recovery-code-setup';
import { normalizeRecoveryCode } from '@/domain/sign-in-codes';
import { useAppDispatch } from '@/hooks/use-store';
import { signInWithRecoveryCode } from '@/store/session/sign-in';

export function RecoverySignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <PromptScreen
      title={t('accounts.recovery.signInTitle')}
      subtitle={t('accounts.recovery.signInSubtitle')}
      field={{ label: t('accounts.recovery.label'), ...RECOVERY_CODE_FIELD }}
      parse={(text) => normalizeRecoveryCode(text) || null}
      invalidMessage={t('accounts.recovery.required')}
      submitLabel={t('accounts.email.signIn')}
      onSubmit={(recoveryCode) => dispatch(signInWithRecoveryCode(recoveryCode))}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeRecoveryCode } from '@/domain/sign-in-codes';

import { PromptScreen } from './prompt-screen';
import { RECOVERY_CODE_FIELD } from './recovery-code-setup';

interface RecoveryCodePromptProps {
  title: string;
  subtitle: string;
  submitLabel?: string;
  /** Receives the normalised code. A rejection is shown under the field. */
  onSubmit: (recoveryCode: string) => Promise<unknown>;
  onBack?: () => void;
  children?: ReactNode;
}

export function RecoveryCodePrompt(props: RecoveryCodePromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptScreen
      field={{ label: t('accounts.recovery.label'), ...RECOVERY_CODE_FIELD }}
      parse={(text) => normalizeRecoveryCode(text) || null}
      invalidMessage={t('accounts.recovery.required')}
      submitLabel={t('common.continue')}
      {...props}
    />
  );
}

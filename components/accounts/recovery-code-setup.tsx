import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CopyButton } from '@/components/ui/copy-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { normalizeRecoveryCode } from '@/domain/sign-in-codes';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useProfile } from '@/hooks/use-profile';
import { useAppDispatch } from '@/hooks/use-store';
import { createRecoveryCode } from '@/store/session/recovery-methods';

import { PromptScreen } from './prompt-screen';

export const RECOVERY_CODE_FIELD = {
  icon: 'key-outline',
  autoCapitalize: 'characters',
  autoComplete: 'off',
} as const;

/** Fits three of the code's five groups, so that no group is alone on a line. */
const CODE_LINE_WIDTH = 220;

interface RecoveryCodeSetupProps {
  /** Says why the user needs a code here. */
  message: string;
  /** Receives the normalised code once the user has typed it back. */
  onConfirmed: (recoveryCode: string) => unknown;
}

/** Creates a recovery code, shows it once, and has the user type it back. */
export function RecoveryCodeSetup({ message, onConfirmed }: RecoveryCodeSetupProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasRecoveryCode = useProfile()?.hasRecoveryCode;
  const { run, isRunning, errorMessage } = useAsyncAction();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  useHardwareBack(isConfirming, () => setIsConfirming(false));

  if (recoveryCode === null) {
    return (
      <Screen
        header={<ScreenHeader />}
        footer={
          <Button
            label={t('accounts.recovery.create')}
            isLoading={isRunning}
            onPress={() => run(() => dispatch(createRecoveryCode()).then(setRecoveryCode))}
          />
        }
      >
        <ErrorNotice message={errorMessage} />
        {hasRecoveryCode && <Notice tone="accent" message={t('accounts.recovery.replaceWarning')} />}
        <EmptyState icon="key-outline" title={t('accounts.recovery.introTitle')} message={message} />
      </Screen>
    );
  }
  if (!isConfirming) {
    return (
      <Screen
        gap="xl"
        header={<ScreenHeader />}
        footer={<Button label={t('accounts.recovery.saved')} onPress={() => setIsConfirming(true)} />}
      >
        <PageTitle title={t('accounts.recovery.saveTitle')} subtitle={t('accounts.recovery.saveSubtitle')} />
        <Card isHighlighted>
          <AppText
            selectable
            variant="subtitle"
            color="primary"
            isCentered
            style={{ alignSelf: 'center', maxWidth: CODE_LINE_WIDTH }}
          >
            {recoveryCode}
          </AppText>
          <CopyButton
            label={t('accounts.recovery.copy')}
            text={recoveryCode}
            confirmation={t('accounts.recovery.copied')}
          />
        </Card>
      </Screen>
    );
  }
  const expectedCode = normalizeRecoveryCode(recoveryCode);
  return (
    <PromptScreen
      title={t('accounts.recovery.confirmTitle')}
      subtitle={t('accounts.recovery.confirmSubtitle')}
      field={{ label: t('accounts.recovery.label'), ...RECOVERY_CODE_FIELD }}
      parse={(text) => (normalizeRecoveryCode(text) === expectedCode ? expectedCode : null)}
      invalidMessage={t('accounts.recovery.mismatch')}
      submitLabel={t('accounts.recovery.confirm')}
      onSubmit={onConfirmed}
      onBack={() => setIsConfirming(false)}
    >
      <Button
        variant="text"
        isCompact
        label={t('accounts.recovery.showAgain')}
        onPress={() => setIsConfirming(false)}
      />
    </PromptScreen>
  );
}

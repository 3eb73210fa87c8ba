import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/api-error';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { EmailCredentials } from '@/domain/sign-in-codes';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectRecoveryMethods } from '@/store/records/profile.selectors';
import { signInWithEmail } from '@/store/session/sign-in';
import { synchronize } from '@/store/sync/synchronize';

import { EmailPinPrompt } from './email-pin-prompt';

/** The verified address belongs to another account: the user chooses which one stays on this device. */
export function EmailConflict({ credentials }: { credentials: EmailCredentials }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const isRecoverable = useAppSelector(selectRecoveryMethods) !== 'none';
  const { run, isRunning, errorMessage } = useAsyncAction();
  const [isPinRequired, setIsPinRequired] = useState(false);

  async function switchAccount(): Promise<void> {
    await dispatch(synchronize());
    try {
      await dispatch(signInWithEmail(credentials));
    } catch (error) {
      if (getErrorCode(error) !== 'pin_required') throw error;
      setIsPinRequired(true);
    }
  }

  if (isPinRequired) return <EmailPinPrompt credentials={credentials} onCodeInvalid={closeScreen} />;
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('accounts.email.conflict.keep')}
          disabled={isRunning}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <PageTitle title={t('accounts.email.conflict.title')} subtitle={t('accounts.email.conflict.message')} />
      {isRecoverable ? (
        <Notice message={t('accounts.email.conflict.protected')} />
      ) : (
        <Notice
          tone="accent"
          message={t('accounts.email.conflict.unprotected')}
          action={{
            label: t('accounts.recovery.create'),
            onPress: () => navigation.navigate('RecoveryCode'),
          }}
        />
      )}

      <ErrorNotice message={errorMessage} />
      <Button
        variant={isRecoverable ? 'secondary' : 'danger'}
        label={t('accounts.email.conflict.switch')}
        isLoading={isRunning}
        onPress={() => run(switchAccount)}
      />
    </Screen>
  );
}

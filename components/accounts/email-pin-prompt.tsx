import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/api-error';
import { PinEntry } from '@/components/app-lock/pin-entry';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { EmailCredentials } from '@/domain/sign-in-codes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { signInWithEmail } from '@/store/session/sign-in';

interface EmailPinPromptProps {
  credentials: EmailCredentials;
  footer?: ReactNode;
  /** Called when the email's code has expired, or wrong PINs have used up its attempts. */
  onCodeInvalid: () => void;
}

/** The last step of an email sign-in to an account that has an app lock. */
export function EmailPinPrompt({ credentials, footer, onCodeInvalid }: EmailPinPromptProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { run, isRunning, errorMessage } = useAsyncAction();

  async function signIn(pin: string): Promise<void> {
    try {
      await dispatch(signInWithEmail({ ...credentials, pin }));
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_code') throw error;
      showToast(t('accounts.email.codeUsedUp'));
      onCodeInvalid();
    }
  }

  useAnnouncement(t('privacy.lock.pin.enter'));

  return (
    <PinEntry
      header={<ScreenHeader />}
      footer={footer}
      title={t('privacy.lock.pin.enter')}
      hint={t(isRunning ? 'accounts.email.checkingPin' : 'accounts.email.pinHint')}
      error={errorMessage}
      isDisabled={isRunning}
      onComplete={(pin) => run(() => signIn(pin))}
    />
  );
}

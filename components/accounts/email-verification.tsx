import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Column } from '@/components/ui/layout';
import { EMAIL_CODE_LENGTH, type EmailCredentials, parseEmail, parseEmailCode } from '@/domain/sign-in-codes';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { requestEmailCode } from '@/store/session/recovery-methods';

import { PromptScreen } from './prompt-screen';

interface EmailVerificationProps {
  /** From an opened link. It is never submitted without a tap, because anyone can send a link. */
  link?: EmailCredentials;
  /** Skips the address step. */
  initialEmail?: string;
  submitLabel: string;
  onSubmit: (credentials: EmailCredentials) => Promise<unknown>;
}

/** Asks for an address, sends it a code, and asks for that code. */
export function EmailVerification({
  link,
  initialEmail,
  submitLabel,
  onSubmit,
}: EmailVerificationProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const resendAction = useAsyncAction();
  const [email, setEmail] = useState(initialEmail ?? link?.email);

  async function sendCode(address: string): Promise<void> {
    await dispatch(requestEmailCode(address));
    setEmail(address);
  }

  async function resendCode(address: string): Promise<void> {
    if (await resendAction.run(() => sendCode(address))) showToast(t('accounts.email.resent'));
  }

  if (email === undefined) {
    return (
      <PromptScreen
        key="address"
        title={t('accounts.email.title')}
        subtitle={t('accounts.email.subtitle')}
        field={{
          label: t('accounts.email.label'),
          hint: t('accounts.email.hint'),
          icon: 'email-outline',
          inputMode: 'email',
          autoComplete: 'email',
        }}
        parse={parseEmail}
        invalidMessage={t('accounts.email.invalid')}
        submitLabel={t('accounts.email.send')}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <PromptScreen
      key="code"
      title={t(link ? 'accounts.email.linkTitle' : 'accounts.email.codeTitle')}
      subtitle={t(link ? 'accounts.email.linkSubtitle' : 'accounts.email.codeSubtitle', { email })}
      field={{
        label: t('accounts.email.codeLabel'),
        icon: 'dialpad',
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
      }}
      initialText={link?.email === email ? link.code : ''}
      parse={parseEmailCode}
      invalidMessage={t('accounts.email.codeInvalid', { length: EMAIL_CODE_LENGTH })}
      submitLabel={submitLabel}
      onSubmit={(code) => onSubmit({ email, code })}
    >
      <ErrorNotice message={resendAction.errorMessage} />
      <Column>
        <Button
          variant="text"
          isCompact
          label={t('accounts.email.resend')}
          isLoading={resendAction.isRunning}
          onPress={() => resendCode(email)}
        />
        <Button
          variant="text"
          isCompact
          label={t('accounts.email.changeAddress')}
          onPress={() => setEmail(undefined)}
        />
      </Column>
    </PromptScreen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/api-error';
import { AgeGate } from '@/components/accounts/age-gate';
import { EmailVerification } from '@/components/accounts/email-verification';
import type { EmailCredentials } from '@/domain/sign-in-codes';
import { useAppDispatch } from '@/hooks/use-store';
import { signInWithEmail } from '@/store/session/sign-in';

type EmailSignInScreenProps = StaticScreenProps<{ birthYear?: number; link?: EmailCredentials } | undefined>;

export function EmailSignInScreen({ route }: EmailSignInScreenProps): ReactElement {
  const { birthYear, link } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Set when a verified address has no account and the user has not passed the age gate.
  const [newAccountCredentials, setNewAccountCredentials] = useState<EmailCredentials | null>(null);

  async function signIn(credentials: EmailCredentials): Promise<void> {
    try {
      await dispatch(signInWithEmail(credentials, birthYear));
    } catch (error) {
      if (getErrorCode(error) !== 'birth_year_required') throw error;
      setNewAccountCredentials(credentials);
    }
  }

  if (newAccountCredentials !== null) {
    return (
      <AgeGate
        subtitle={t('accounts.email.noAccount')}
        onAdultConfirmed={(confirmedYear) => dispatch(signInWithEmail(newAccountCredentials, confirmedYear))}
      />
    );
  }
  return (
    <EmailVerification
      key={link?.code}
      link={link}
      submitLabel={t('accounts.email.signIn')}
      onSubmit={signIn}
    />
  );
}

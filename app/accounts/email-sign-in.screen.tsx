import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/api-error';
import { AgeGate } from '@/components/accounts/age-gate';
import { EmailPinPrompt } from '@/components/accounts/email-pin-prompt';
import { EmailVerification } from '@/components/accounts/email-verification';
import { Button } from '@/components/ui/button';
import type { EmailCredentials } from '@/domain/sign-in-codes';
import { useAppDispatch } from '@/hooks/use-store';
import { signInWithEmail } from '@/store/session/sign-in';

type EmailSignInParams = Partial<{ birthYear: number; link: EmailCredentials }>;

type Step = { name: 'code'; email?: string } | { name: 'birthYear' | 'pin'; credentials: EmailCredentials };

function EmailSignInSteps({ birthYear, link }: EmailSignInParams): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({ name: 'code' });

  async function submitCode(credentials: EmailCredentials): Promise<void> {
    try {
      await dispatch(signInWithEmail({ ...credentials, birthYear }));
    } catch (error) {
      if (getErrorCode(error) === 'birth_year_required') setStep({ name: 'birthYear', credentials });
      else if (getErrorCode(error) === 'pin_required') setStep({ name: 'pin', credentials });
      else throw error;
    }
  }

  switch (step.name) {
    case 'code':
      return (
        <EmailVerification
          link={link}
          initialEmail={step.email}
          submitLabel={t('accounts.email.signIn')}
          onSubmit={submitCode}
        />
      );
    case 'birthYear':
      return (
        <AgeGate
          subtitle={t('accounts.email.noAccount')}
          onAdultConfirmed={(year) => dispatch(signInWithEmail({ ...step.credentials, birthYear: year }))}
        />
      );
    case 'pin':
      return (
        <EmailPinPrompt
          credentials={step.credentials}
          footer={
            <Button
              variant="text"
              label={t('privacy.lock.pin.forgot')}
              onPress={() => navigation.navigate('RecoverySignIn')}
            />
          }
          onCodeInvalid={() => setStep({ name: 'code', email: step.credentials.email })}
        />
      );
  }
}

export function EmailSignInScreen({ route }: StaticScreenProps<EmailSignInParams | undefined>): ReactElement {
  return <EmailSignInSteps key={route.params?.link?.code} {...route.params} />;
}

import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailConflict } from '@/components/accounts/email-conflict';
import { EmailVerification } from '@/components/accounts/email-verification';
import type { EmailCredentials } from '@/domain/sign-in-codes';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { attachEmail } from '@/store/session/recovery-methods';

type AttachEmailScreenProps = StaticScreenProps<{ link: EmailCredentials } | undefined>;

export function AttachEmailScreen({ route }: AttachEmailScreenProps): ReactElement {
  const link = route.params?.link;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [conflictingCredentials, setConflictingCredentials] = useState<EmailCredentials | null>(null);

  async function submitCredentials(credentials: EmailCredentials): Promise<void> {
    if ((await dispatch(attachEmail(credentials))) === 'emailInUse')
      return setConflictingCredentials(credentials);
    showToast(t('accounts.email.attached'));
    closeScreen();
  }

  if (conflictingCredentials !== null) return <EmailConflict credentials={conflictingCredentials} />;
  return (
    <EmailVerification
      key={link?.code}
      link={link}
      submitLabel={t('accounts.email.attach')}
      onSubmit={submitCredentials}
    />
  );
}

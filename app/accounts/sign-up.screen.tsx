import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInOption } from '@/components/accounts/sign-in-option';
import { LegalLinks } from '@/components/billing/legal-links';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SosPill } from '@/components/ui/sos-pill';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDeviceToken } from '@/store/session/session.selectors';
import { signUpAnonymously } from '@/store/session/sign-in';

export function SignUpScreen({ route }: StaticScreenProps<{ birthYear: number }>): ReactElement {
  const { birthYear } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const replacesAccount = useAppSelector(selectDeviceToken) !== null;
  const { run, isRunning, errorMessage } = useAsyncAction();
  return (
    <Screen
      gap="md"
      hero={
        <>
          <ScreenHeader trailing={<SosPill />} />
          <PageTitle title={t('accounts.signIn.newTitle')} subtitle={t('accounts.signIn.newSubtitle')} />
        </>
      }
      footer={<LegalLinks />}
    >
      {replacesAccount && <Notice tone="accent" message={t('accounts.signIn.replaceWarning')} />}
      <ErrorNotice message={errorMessage} />
      <SignInOption
        method="anonymous"
        isHighlighted
        isLoading={isRunning}
        onPress={() => run(() => dispatch(signUpAnonymously(birthYear)))}
      />
      <SignInOption
        method="email"
        disabled={isRunning}
        onPress={() => navigation.navigate('EmailSignIn', { birthYear })}
      />
    </Screen>
  );
}

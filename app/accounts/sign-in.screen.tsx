import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInOption } from '@/components/accounts/sign-in-option';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SosHeader } from '@/components/ui/sos-header';
import { SosPill } from '@/components/ui/sos-pill';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDeviceToken, selectIsSessionExpired } from '@/store/session/session.selectors';
import { signInWithDeviceToken } from '@/store/session/sign-in';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const deviceToken = useAppSelector(selectDeviceToken);
  const { run, isRunning, errorMessage } = useAsyncAction();
  const variant = isSessionExpired ? 'expired' : 'returning';
  const header = isSessionExpired ? <SosHeader /> : <ScreenHeader trailing={<SosPill />} />;

  return (
    <Screen
      gap="md"
      hero={
        <>
          {header}
          <PageTitle
            title={t(`accounts.signIn.${variant}Title`)}
            subtitle={t(`accounts.signIn.${variant}Subtitle`)}
          />
        </>
      }
      footer={
        <Button
          variant="text"
          label={t('accounts.signIn.startNew')}
          disabled={isRunning}
          onPress={() => navigation.navigate('AgeGate')}
        />
      }
    >
      <ErrorNotice message={errorMessage} />
      {deviceToken !== null && (
        <SignInOption
          method="device"
          isHighlighted
          isLoading={isRunning}
          onPress={() => run(() => dispatch(signInWithDeviceToken(deviceToken)))}
        />
      )}
      <SignInOption method="email" disabled={isRunning} onPress={() => navigation.navigate('EmailSignIn')} />
      <SignInOption
        method="recovery"
        disabled={isRunning}
        onPress={() => navigation.navigate('RecoverySignIn')}
      />
      {deviceToken !== null && (
        <AppText variant="caption" color="textSecondary">
          {t('accounts.signIn.replaceWarning')}
        </AppText>
      )}
    </Screen>
  );
}

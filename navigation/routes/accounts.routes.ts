import { AccountSafetyScreen } from '@/app/accounts/account-safety.screen';
import { AgeGateScreen } from '@/app/accounts/age-gate.screen';
import { AttachEmailScreen } from '@/app/accounts/attach-email.screen';
import { DevicesScreen } from '@/app/accounts/devices.screen';
import { EditAliasScreen } from '@/app/accounts/edit-alias.screen';
import { EditStartDateScreen } from '@/app/accounts/edit-start-date.screen';
import { EditWhyScreen } from '@/app/accounts/edit-why.screen';
import { EmailSignInScreen } from '@/app/accounts/email-sign-in.screen';
import { OnboardingScreen } from '@/app/accounts/onboarding.screen';
import { RecoveryCodeScreen } from '@/app/accounts/recovery-code.screen';
import { RecoverySignInScreen } from '@/app/accounts/recovery-sign-in.screen';
import { SignInScreen } from '@/app/accounts/sign-in.screen';
import { SignUpScreen } from '@/app/accounts/sign-up.screen';
import { WelcomeScreen } from '@/app/accounts/welcome.screen';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsSessionExpired } from '@/store/session/session.selectors';

/** Without Welcome, the first route is Sign in. */
function useIsWelcomeAvailable(): boolean {
  return !useAppSelector(selectIsSessionExpired);
}

export const signedOutRoutes = {
  Welcome: { if: useIsWelcomeAvailable, screen: WelcomeScreen },
  SignIn: SignInScreen,
  AgeGate: AgeGateScreen,
  SignUp: SignUpScreen,
  EmailSignIn: EmailSignInScreen,
  RecoverySignIn: RecoverySignInScreen,
};

export const onboardingRoutes = { Onboarding: OnboardingScreen };

export const accountRoutes = {
  AccountSafety: AccountSafetyScreen,
  AttachEmail: AttachEmailScreen,
  RecoveryCode: RecoveryCodeScreen,
  Devices: DevicesScreen,
  EditAlias: EditAliasScreen,
  EditWhy: EditWhyScreen,
  EditStartDate: EditStartDateScreen,
};

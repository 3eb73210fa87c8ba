import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';

import { AccountSafetyScreen } from './account-safety.screen';
import { AgeGateScreen } from './age-gate.screen';
import { AttachEmailScreen } from './attach-email.screen';
import { DevicesScreen } from './devices.screen';
import { EditAliasScreen } from './edit-alias.screen';
import { EditStartDateScreen } from './edit-start-date.screen';
import { EditWhyScreen } from './edit-why.screen';
import { EmailSignInScreen } from './email-sign-in.screen';
import { RecoveryCodeScreen } from './recovery-code.screen';
import { RecoverySignInScreen } from './recovery-sign-in.screen';
import { SignInScreen } from './sign-in.screen';
import { SignUpScreen } from './sign-up.screen';
import { WelcomeScreen } from './welcome.screen';

it.each([
  ['Welcome', WelcomeScreen],
  ['Age gate', AgeGateScreen],
  ['Sign in', SignInScreen],
  ['Sign up', () => <SignUpScreen route={{ params: { birthYear: 1995 } }} />],
  ['Email sign-in', () => <EmailSignInScreen route={{ params: undefined }} />],
  ['Add an email', () => <AttachEmailScreen route={{ params: undefined }} />],
  ['Recovery sign-in', RecoverySignInScreen],
  ['Keep your journey safe', AccountSafetyScreen],
  ['Recovery code', RecoveryCodeScreen],
  ['Signed-in devices', DevicesScreen],
  ['Alias', EditAliasScreen],
  ['Your why', EditWhyScreen],
  ['Start date', EditStartDateScreen],
])('%s gives every control a role and a label', async (_name, ScreenComponent) => {
  await renderComponent(<ScreenComponent />);

  expectAccessibleControls();
});

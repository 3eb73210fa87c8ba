import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { OnboardingScreen } from './onboarding.screen';
import { SignInScreen } from './sign-in.screen';
import { SignUpScreen } from './sign-up.screen';
import { WelcomeScreen } from './welcome.screen';

it.each([
  { name: 'Welcome', element: <WelcomeScreen />, profile: null },
  { name: 'Sign in', element: <SignInScreen />, profile: null },
  { name: 'Sign up', element: <SignUpScreen route={{ params: { birthYear: 1995 } }} />, profile: null },
  { name: 'Onboarding', element: <OnboardingScreen />, profile: { isOnboarded: false } },
])('opens SOS with one tap from $name', async ({ element, profile }) => {
  const { onNavigate } = await renderComponent(element, { profile });

  await pressButton('SOS');

  expect(onNavigate).toHaveBeenCalledWith('Sos', undefined);
});

import type { ReactElement } from 'react';

import { AccountLoading } from '@/components/onboarding/account-loading';
import { OnboardingForm } from '@/components/onboarding/onboarding-form';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/records/profile.selectors';

export function OnboardingScreen(): ReactElement {
  const isAccountLoaded = useAppSelector((state) => selectAccount(state) !== null);
  return isAccountLoaded ? <OnboardingForm /> : <AccountLoading />;
}

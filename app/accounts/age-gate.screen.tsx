import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgeGate } from '@/components/accounts/age-gate';

export function AgeGateScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AgeGate
      subtitle={t('accounts.ageGate.subtitle')}
      onAdultConfirmed={(birthYear) => navigation.navigate('SignUp', { birthYear })}
    />
  );
}

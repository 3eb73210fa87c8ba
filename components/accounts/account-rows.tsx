import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useDateFormat } from '@/hooks/use-date-format';
import { useProfile } from '@/hooks/use-profile';
import { useAppSelector } from '@/hooks/use-store';
import { useStreaks } from '@/hooks/use-streaks';
import { selectRecoveryMethods } from '@/store/records/profile.selectors';

export function AccountSafetyRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recoveryMethods = useAppSelector(selectRecoveryMethods);
  const isRecoverable = recoveryMethods !== 'none';
  return (
    <ListRow
      icon={isRecoverable ? 'shield-check-outline' : 'email-outline'}
      tone={isRecoverable ? 'success' : 'accent'}
      title={t('accounts.safety.title')}
      subtitle={t(`accounts.safety.${recoveryMethods}`)}
      onPress={() => navigation.navigate('AccountSafety')}
    />
  );
}

export function AliasRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alias = useProfile()?.alias;
  return (
    <ListRow
      icon="account-outline"
      title={t('accounts.alias.label')}
      subtitle={alias}
      onPress={() => navigation.navigate('EditAlias')}
    />
  );
}

/** Does not preview the text, because Settings may be opened in front of others. */
export function WhyRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = t(useProfile()?.whyText ? 'accounts.why.isSet' : 'accounts.why.isEmpty');
  return (
    <ListRow
      icon="heart-outline"
      title={t('accounts.why.label')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('EditWhy')}
    />
  );
}

export function StartDateRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const [firstStreak] = useStreaks();
  return (
    <ListRow
      icon="calendar-start-outline"
      title={t('accounts.startDate.label')}
      subtitle={firstStreak && formatDate(firstStreak.startAt, 'longDate')}
      onPress={() => navigation.navigate('EditStartDate')}
    />
  );
}

export function DevicesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="cellphone-link"
      title={t('accounts.devices.title')}
      subtitle={t('accounts.devices.subtitle')}
      onPress={() => navigation.navigate('Devices')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useDeviceValue } from '@/hooks/use-device-value';
import { trustedPerson } from '@/store/programme/trusted-person';

export function TrustedPersonRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [person] = useDeviceValue(trustedPerson);
  return (
    <ListRow
      icon="phone-outline"
      title={t('programme.trustedPerson.title')}
      subtitle={person?.name ?? t('programme.trustedPerson.notSet')}
      onPress={() => navigation.navigate('TrustedPerson')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { usePlans } from '@/hooks/use-synced-records';

export function PlansRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = usePlans();
  return (
    <ListRow
      icon="sign-direction"
      title={t('programme.plans.title')}
      subtitle={t('programme.plans.count', { count: plans.length })}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}

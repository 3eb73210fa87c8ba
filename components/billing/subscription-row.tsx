import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useSubscriptionSummary } from '@/hooks/use-subscription-summary';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label } = useSubscriptionSummary();
  return (
    <ListRow
      icon="crown-outline"
      title={t('billing.subscription.title')}
      subtitle={label}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}

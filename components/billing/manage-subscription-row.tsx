import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useOpenUrl } from '@/hooks/use-open-url';

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Links to the store that sold the subscription, which may not be this device's store. */
export function ManageSubscriptionRow(): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { store } = useEntitlement();
  if (store === null) return null;
  return (
    <ListRow
      icon="credit-card-outline"
      role="link"
      title={t('billing.subscription.manage')}
      subtitle={t('billing.subscription.manageHint')}
      trailing={<Icon name="open-in-new" color="textSecondary" />}
      onPress={() => openUrl(MANAGEMENT_URLS[store], t('billing.subscription.manageError'))}
    />
  );
}

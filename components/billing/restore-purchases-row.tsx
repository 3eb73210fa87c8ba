import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import type { Checkout } from '@/hooks/use-checkout';
import { useToast } from '@/hooks/use-toast';

export function RestorePurchasesRow({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isRestoring = checkout.runningAction === 'restore';

  async function restoreSubscription(): Promise<void> {
    if ((await checkout.restoreSubscription()) === 'subscribed')
      showToast(t('billing.subscription.restored'));
  }

  return (
    <ListRow
      icon="restore"
      title={t('billing.restorePurchases')}
      subtitle={t(isRestoring ? 'billing.subscription.restoring' : 'billing.subscription.restoreHint')}
      disabled={isRestoring}
      onPress={restoreSubscription}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSubscriptionSummary } from '@/hooks/use-subscription-summary';

export function SubscribedState({ isNewSubscriber }: { isNewSubscriber: boolean }): ReactElement {
  const { t } = useTranslation();
  const { detail } = useSubscriptionSummary();
  const title = t(isNewSubscriber ? 'billing.welcome' : 'billing.alreadySubscribed');
  useAnnouncement(title);
  return (
    <Column justify="center" style={{ flexGrow: 1 }}>
      <EmptyState icon="check-bold" title={title} message={detail} />
    </Column>
  );
}

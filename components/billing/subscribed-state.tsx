import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSubscriptionSummary } from '@/hooks/use-subscription-summary';

export function SubscribedState({ isNewSubscriber }: { isNewSubscriber: boolean }): ReactElement {
  const { t } = useTranslation();
  const { detail } = useSubscriptionSummary();
  const title = t(isNewSubscriber ? 'billing.welcome' : 'billing.alreadySubscribed');
  useAnnouncement(title);
  return <EmptyState icon="check-bold" title={title} message={detail} />;
}

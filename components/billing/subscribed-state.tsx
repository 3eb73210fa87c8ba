import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSubscriptionSummary } from '@/hooks/use-subscription-summary';

const FEATURES = [
  { name: 'unlimitedChat', icon: 'message-text-outline' },
  { name: 'allTools', icon: 'waves' },
  { name: 'community', icon: 'handshake-outline' },
] as const;

export function SubscribedState({ isNewSubscriber }: { isNewSubscriber: boolean }): ReactElement {
  const { t } = useTranslation();
  const { detail } = useSubscriptionSummary();
  const title = t(isNewSubscriber ? 'billing.welcome' : 'billing.alreadySubscribed');
  useAnnouncement(title);
  return (
    <>
      <EmptyState icon="check-bold" title={title} message={detail} />
      <ListGroup>
        {FEATURES.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} tone="accent" title={t(`billing.unlocked.${name}`)} />
        ))}
      </ListGroup>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

export function EmptyFeed({ onOpenPartner }: { onOpenPartner: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Column gap="sm">
      <EmptyState
        icon="account-group-outline"
        title={t('community.empty.title')}
        message={t('community.empty.message')}
      />
      <ListGroup>
        <ListRow
          icon="handshake-outline"
          tone="success"
          title={t('community.empty.partner')}
          subtitle={t('community.empty.partnerHint')}
          onPress={onOpenPartner}
        />
        <ListRow
          icon="book-open-page-variant-outline"
          tone="accent"
          title={t('community.empty.library')}
          subtitle={t('community.empty.libraryHint')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
      </ListGroup>
    </Column>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

const LINKS = [
  { section: 'policy', icon: 'shield-lock-outline', route: 'Privacy' },
  { section: 'export', icon: 'tray-arrow-down', route: 'ExportData' },
  { section: 'import', icon: 'tray-arrow-up', route: 'ImportData' },
] as const;

export function AccountDataGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('privacy.dataSection')}>
      {LINKS.map(({ section, icon, route }) => (
        <ListRow
          key={section}
          icon={icon}
          title={t(`privacy.${section}.title`)}
          subtitle={t(`privacy.${section}.rowSubtitle`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('privacy.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}

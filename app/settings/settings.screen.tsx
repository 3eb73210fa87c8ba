import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceRow } from '@/components/settings/appearance-row';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen gap="gutter" header={<ScreenHeader title={t('settings.title')} />}>
      <ListGroup title={t('settings.sections.app')}>
        <AppearanceRow />
      </ListGroup>
    </Screen>
  );
}

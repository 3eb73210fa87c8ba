import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useCompanionName } from '@/hooks/use-companion-name';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useProfile } from '@/hooks/use-profile';

/** Opens the Companion tab, after `onOpen`. It renders nothing without a session. */
export function CompanionRow({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useCompanionName();
  const isOffline = useIsOffline();
  if (useProfile() === null) return null;

  function openCompanion(): void {
    onOpen();
    navigation.navigate('Tabs', { screen: 'Companion' }, { pop: true });
  }

  return (
    <ListRow
      icon="message-text-outline"
      title={t('sos.reconnect.companion.title', { name })}
      subtitle={t(isOffline ? 'sos.reconnect.needsConnection' : 'sos.reconnect.companion.subtitle')}
      disabled={isOffline}
      onPress={openCompanion}
    />
  );
}

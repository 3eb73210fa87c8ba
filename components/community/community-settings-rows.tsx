import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useIsModerator } from '@/hooks/use-is-moderator';

export function CommunitySettingsRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useIsModerator();

  return (
    <>
      <ListRow
        icon="account-group-outline"
        title={t('community.settings.title')}
        subtitle={t('community.settings.summary')}
        onPress={() => navigation.navigate('CommunitySettings')}
      />
      {isModerator && (
        <ListRow
          icon="shield-check-outline"
          tone="accent"
          title={t('moderation.title')}
          subtitle={t('moderation.summary')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </>
  );
}

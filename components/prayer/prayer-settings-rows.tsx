import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { listRemindedPrayers } from '@/domain/notification-plan';
import { useProfile } from '@/hooks/use-profile';
import { useReminderSettings } from '@/hooks/use-synced-records';

export function PrayerSettingsRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useProfile()?.city ?? undefined;
  const enabledCount = listRemindedPrayers(useReminderSettings()).length;

  return (
    <>
      <ListRow
        icon="bell-outline"
        tone="accent"
        title={t('prayer.settings.reminders')}
        subtitle={t('prayer.settings.reminderCount', { enabledCount })}
        onPress={() => navigation.navigate('PrayerTimes')}
      />
      <ListRow
        icon="map-marker-outline"
        tone="accent"
        title={t('prayer.settings.title')}
        subtitle={city}
        onPress={() => navigation.navigate('PrayerSettings')}
      />
    </>
  );
}

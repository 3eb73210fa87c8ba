import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { listRemindedPrayers } from '@/domain/notification-plan';
import type { PrayerSettings } from '@/domain/prayer-settings';
import { useNextPrayer } from '@/hooks/use-next-prayer';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { usePrayerFormat } from '@/hooks/use-prayer-format';
import { usePrayerSettings } from '@/hooks/use-prayer-settings';
import { useReminderSettings } from '@/hooks/use-synced-records';

import { PRAYER_ICONS } from './prayer-icons';

function CountdownRow({
  settings,
  onPress,
}: {
  settings: PrayerSettings;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { nextPrayer, now } = useNextPrayer(settings);
  const { describePrayer, formatCountdown } = usePrayerFormat(settings.tz);
  const { status } = useNotificationPermission();
  const hasReminder = listRemindedPrayers(useReminderSettings()).length > 0;
  // A refused permission was the user's choice; these two states would otherwise go unnoticed.
  const hasWarning = hasReminder && (status === 'inexact' || status === 'failed');
  const countdown = formatCountdown(nextPrayer, now);

  return (
    <ListRow
      icon={PRAYER_ICONS[nextPrayer.prayer]}
      tone="accent"
      title={describePrayer(nextPrayer)}
      subtitle={hasWarning ? `${countdown} · ${t(`prayer.permission.${status}.title`)}` : countdown}
      onPress={onPress}
    />
  );
}

export function NextPrayerRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = usePrayerSettings();
  const openPrayerTimes = (): void => navigation.navigate('PrayerTimes');

  if (settings) return <CountdownRow settings={settings} onPress={openPrayerTimes} />;
  return (
    <ListRow
      icon="map-marker-outline"
      tone="accent"
      title={t('prayer.title')}
      subtitle={t('prayer.location.choose')}
      onPress={openPrayerTimes}
    />
  );
}

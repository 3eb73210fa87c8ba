import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import type { PrayerSettings } from '@/domain/prayer-settings';
import { useNextPrayer } from '@/hooks/use-next-prayer';
import { usePrayerFormat } from '@/hooks/use-prayer-format';
import { usePrayerSettings } from '@/hooks/use-prayer-settings';

import { PRAYER_ICONS } from './prayer-icons';

function CountdownRow({
  settings,
  onPress,
}: {
  settings: PrayerSettings;
  onPress: () => void;
}): ReactElement {
  const { nextPrayer, now } = useNextPrayer(settings);
  const { describePrayer, formatCountdown } = usePrayerFormat(settings.tz);

  return (
    <ListRow
      icon={PRAYER_ICONS[nextPrayer.prayer]}
      tone="accent"
      title={describePrayer(nextPrayer)}
      subtitle={formatCountdown(nextPrayer, now)}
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

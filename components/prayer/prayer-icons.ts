import type { IconName } from '@/components/ui/icon';
import type { Prayer } from '@/domain/prayer-settings';

export const PRAYER_ICONS: Record<Prayer, IconName> = {
  fajr: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

import { PrayerSettingsScreen } from '@/app/prayer/prayer-settings.screen';
import { PrayerTimesScreen } from '@/app/prayer/prayer-times.screen';

export const prayerRoutes = {
  PrayerTimes: PrayerTimesScreen,
  PrayerSettings: PrayerSettingsScreen,
};

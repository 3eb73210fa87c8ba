import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLocationRefresh } from '@/hooks/use-location-refresh';
import { useNotificationScheduling } from '@/hooks/use-notification-scheduling';
import { useServices } from '@/hooks/use-services';

function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.subscribeToTaps((target) => {
        if (target === 'prayerTimes') navigation.navigate('PrayerTimes');
        if (target === 'checkIn') navigation.navigate('CheckIn');
        if (target === 'partner') {
          navigation.navigate('Tabs', { screen: 'Community', params: { section: 'partner' } }, { pop: true });
        }
      }),
    [navigation, reminders],
  );
}

/** Mounted once, inside a signed-in route, so that the navigator is ready for a launching tap. */
export function ReminderEffects(): null {
  useNotificationScheduling();
  useLocationRefresh();
  useNotificationTaps();
  return null;
}

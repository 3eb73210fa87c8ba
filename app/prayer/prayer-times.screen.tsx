import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingLocationState } from '@/components/prayer/missing-location-state';
import { NextPrayerSummary } from '@/components/prayer/next-prayer-summary';
import { PrayerTimetable } from '@/components/prayer/prayer-timetable';
import { TimeZonePrompt } from '@/components/prayer/time-zone-prompt';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { getCityName } from '@/domain/prayer-location';
import { usePrayerSettings } from '@/hooks/use-prayer-settings';
import { useProfile } from '@/hooks/use-profile';

export function PrayerTimesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = usePrayerSettings();
  const city = useProfile()?.city;

  const hero = (
    <>
      <ScreenHeader
        title={settings && city ? getCityName(city) : t('prayer.title')}
        trailing={
          settings && (
            <IconButton
              icon="tune-variant"
              label={t('prayer.settings.title')}
              onPress={() => navigation.navigate('PrayerSettings')}
            />
          )
        }
      />
      {settings && <NextPrayerSummary settings={settings} />}
    </>
  );

  return (
    <Screen hero={hero} gap="sm">
      <TimeZonePrompt />
      {settings ? <PrayerTimetable settings={settings} /> : <MissingLocationState />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustmentSettings } from '@/components/prayer/adjustment-settings';
import { CalculationSettings } from '@/components/prayer/calculation-settings';
import { MissingLocationState } from '@/components/prayer/missing-location-state';
import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePrayerSettings } from '@/hooks/use-prayer-settings';
import { useProfile } from '@/hooks/use-profile';

export function PrayerSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const settings = usePrayerSettings();

  return (
    <Screen gap="gutter" header={<ScreenHeader title={t('prayer.settings.title')} />}>
      {profile && settings ? (
        <>
          <CalculationSettings profile={profile} settings={settings} />
          <AdjustmentSettings adjustments={profile.prayerAdjustments} settings={settings} />
          <AppText variant="caption" color="textSecondary">
            {t('prayer.settings.hijriNote')}
          </AppText>
        </>
      ) : (
        <MissingLocationState />
      )}
    </Screen>
  );
}

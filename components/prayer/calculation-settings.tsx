import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { getDefaultCalcMethod } from '@/domain/prayer-methods';
import type { PrayerSettings } from '@/domain/prayer-settings';
import { usePrayerSettingsActions } from '@/hooks/use-prayer-settings';
import type { Profile } from '@/store/records/record-types';

import { CityPickerSheet } from './city-picker-sheet';
import { describeMethod } from './describe-settings';
import { MethodSheet } from './method-sheet';

interface CalculationSettingsProps {
  profile: Profile;
  settings: PrayerSettings;
}

export function CalculationSettings({ profile, settings }: CalculationSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { changeLocation, changeCalculation } = usePrayerSettingsActions();
  const [openSheet, setOpenSheet] = useState<'city' | 'method' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup footnote={t('prayer.location.privacy')}>
        <ListRow
          icon="map-marker-outline"
          title={t('prayer.location.title')}
          subtitle={profile.city ?? t('prayer.location.unnamed')}
          onPress={() => setOpenSheet('city')}
        />
        <ListRow
          icon="sun-compass"
          title={t('prayer.method.label')}
          subtitle={describeMethod(settings, t)}
          onPress={() => setOpenSheet('method')}
        />
      </ListGroup>
      <CityPickerSheet isOpen={openSheet === 'city'} onClose={closeSheet} onSelect={changeLocation} />
      <MethodSheet
        isOpen={openSheet === 'method'}
        onClose={closeSheet}
        value={settings}
        suggestedMethod={getDefaultCalcMethod(profile.madhhab, profile.countryCode)}
        onChange={changeCalculation}
      />
    </>
  );
}

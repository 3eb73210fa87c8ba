import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { usePrayerSettingsActions } from '@/hooks/use-prayer-settings';

import { CityPickerSheet } from './city-picker-sheet';

export function MissingLocationState(): ReactElement {
  const { t } = useTranslation();
  const { changeLocation } = usePrayerSettingsActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <EmptyState
        icon="map-marker-outline"
        title={t('prayer.location.missingTitle')}
        message={t('prayer.location.missing')}
        action={{ label: t('prayer.location.choose'), onPress: () => setIsPickerOpen(true) }}
      />
      <CityPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={changeLocation}
      />
    </>
  );
}

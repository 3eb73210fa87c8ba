import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import type { PrayerLocation } from '@/domain/prayer-location';
import { useDeviceLocation } from '@/hooks/use-device-location';

import { CityResults } from './city-results';

interface CityPickerProps {
  onSelect: (location: PrayerLocation) => unknown;
}

/** Keeps the sheet at full height, so the search field stays still while the results change. */
const MIN_HEIGHT_FRACTION = 0.9;

function CityPicker({ onSelect }: CityPickerProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const { isLocating, failure, requestLocation } = useDeviceLocation(onSelect);

  return (
    <Column gap="md" style={{ minHeight: height * MIN_HEIGHT_FRACTION }}>
      <SearchField label={t('prayer.location.search')} onSearch={setQuery} />
      {query.trim() === '' ? (
        <>
          {failure && <Notice tone="danger" message={t(`prayer.location.${failure}`)} />}
          <ListGroup footnote={t('prayer.location.privacy')}>
            <ListRow
              icon="crosshairs-gps"
              title={t(isLocating ? 'prayer.location.locating' : 'prayer.location.useDevice')}
              disabled={isLocating}
              onPress={requestLocation}
            />
          </ListGroup>
        </>
      ) : (
        // Without the wrapper, the empty state would grow downwards, behind the keyboard.
        <Column>
          <CityResults query={query} onSelect={onSelect} />
        </Column>
      )}
    </Column>
  );
}

interface CityPickerSheetProps extends CityPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CityPickerSheet({ isOpen, onClose, onSelect }: CityPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectLocation(location: PrayerLocation): void {
    onClose();
    onSelect(location);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('prayer.location.choose')}>
      <CityPicker onSelect={selectLocation} />
    </Sheet>
  );
}

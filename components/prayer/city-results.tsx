import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { getCityTable } from '@/data/cities';
import { formatCityLabel, searchCities } from '@/domain/city-search';
import type { City } from '@/domain/city-table';
import type { PrayerLocation } from '@/domain/prayer-location';

interface CityResultsProps {
  query: string;
  onSelect: (location: PrayerLocation) => void;
}

function toPrayerLocation(city: City): PrayerLocation {
  const { countryCode, lat, lng, tz } = city;
  return { city: formatCityLabel(city), countryCode, lat, lng, tz, source: 'cityList' };
}

export function CityResults({ query, onSelect }: CityResultsProps): ReactElement {
  const { t } = useTranslation();
  const cities = useMemo(() => searchCities(getCityTable(), query), [query]);

  if (cities.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('prayer.location.noMatchTitle')}
        message={t('prayer.location.noMatchMessage')}
      />
    );
  }
  return (
    <ListGroup footnote={t('prayer.location.credit')}>
      {cities.map((city, index) => (
        <ListRow
          key={index}
          title={city.name}
          subtitle={
            city.nearbyCityName
              ? t('prayer.location.regionNear', { region: city.regionName, city: city.nearbyCityName })
              : city.regionName
          }
          onPress={() => onSelect(toPrayerLocation(city))}
        />
      ))}
    </ListGroup>
  );
}

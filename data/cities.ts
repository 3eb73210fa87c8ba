import { decodeCities, type CityTable } from '@/domain/city-table';

import encodedCities from './cities.generated.json';

let cityTable: CityTable | undefined;

/** Decodes the list on first use, which keeps it out of start-up. */
export function getCityTable(): CityTable {
  cityTable ??= decodeCities(encodedCities);
  return cityTable;
}

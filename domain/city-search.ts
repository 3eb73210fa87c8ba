import { toCitySearchKey, type City, type CityTable } from './city-table';
import type { Position } from './prayer-settings';

export interface CityMatch extends City {
  /** A large city nearby, set when another match has the same name and region. */
  nearbyCityName: string | null;
}

const MAX_MATCH_COUNT = 20;
/** Each word can cost one pass over the list. */
const MAX_QUERY_WORD_COUNT = 8;
const LARGE_CITY_COUNT = 2000;
const KILOMETRES_PER_DEGREE = 111.2;
/** Within this distance the most populous city names a position, not the nearest district. */
const CITY_RADIUS_KM = 10;

/** Indexes of the cities with a name that starts with `nameKey`, then of those with such a word. */
function findIndexesByName(table: CityTable, nameKey: string): number[] {
  const matches: { cityIndex: number; rank: number }[] = [];
  const wordKey = ` ${nameKey}`;
  const collectMatch = (searchKey: string, cityIndex: number): void => {
    // An exact name outranks all but far larger cities: "lon" must still offer London first.
    if (searchKey === nameKey) matches.push({ cityIndex, rank: cityIndex / 100 });
    else if (searchKey.startsWith(nameKey)) matches.push({ cityIndex, rank: cityIndex });
    else if (searchKey.includes(wordKey)) {
      matches.push({ cityIndex, rank: cityIndex + table.searchKeys.length });
    }
  };
  table.searchKeys.forEach(collectMatch);
  table.alternateKeys.forEach(([searchKey, cityIndex]) => collectMatch(searchKey, cityIndex));

  matches.sort((first, second) => first.rank - second.rank);
  return [...new Set(matches.map(({ cityIndex }) => cityIndex))];
}

/** Takes the longest leading words that name a city, and the remaining words as its region. */
function findIndexes(table: CityTable, words: string[]): number[] {
  for (let nameLength = words.length; nameLength > 0; nameLength -= 1) {
    const regionWords = words.slice(nameLength);
    const indexes = findIndexesByName(table, words.slice(0, nameLength).join(' ')).filter((cityIndex) =>
      regionWords.every((word) => ` ${table.getCity(cityIndex).regionKey}`.includes(` ${word}`)),
    );
    if (indexes.length > 0) return indexes;
  }
  return [];
}

/** Equirectangular approximation, which is accurate enough to compare nearby cities. */
function computeDistanceKm(from: Position, to: Position): number {
  const longitudeDelta = ((to.lng - from.lng + 540) % 360) - 180;
  const eastDegrees = longitudeDelta * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.lat - from.lat) * KILOMETRES_PER_DEGREE;
}

/** Searches the `cityCount` most populous cities. */
export function findNearestCity(
  table: CityTable,
  position: Position,
  cityCount = table.searchKeys.length,
): City & { distanceKm: number } {
  let nearest = { cityIndex: 0, distanceKm: Infinity };
  for (let cityIndex = 0; cityIndex < cityCount; cityIndex += 1) {
    const distanceKm = computeDistanceKm(position, table.getPosition(cityIndex));
    if (distanceKm < nearest.distanceKm) nearest = { cityIndex, distanceKm };
    if (distanceKm <= CITY_RADIUS_KM) break;
  }
  return { ...table.getCity(nearest.cityIndex), distanceKm: nearest.distanceKm };
}

export function formatCityLabel({ name, regionName }: City): string {
  return `${name}, ${regionName}`;
}

/** Accepts a name or its beginning, optionally followed by a state or country: "london ontario". */
export function searchCities(table: CityTable, query: string): CityMatch[] {
  const words = toCitySearchKey(query).split(' ', MAX_QUERY_WORD_COUNT).filter(Boolean);
  const cities = findIndexes(table, words).slice(0, MAX_MATCH_COUNT).map(table.getCity);
  const getLabelKey = (city: City): string => toCitySearchKey(formatCityLabel(city));

  return cities.map((city) => {
    const isAmbiguous = cities.some((other) => other !== city && getLabelKey(other) === getLabelKey(city));
    const nearbyName = isAmbiguous ? findNearestCity(table, city, LARGE_CITY_COUNT).name : null;
    return { ...city, nearbyCityName: nearbyName === city.name ? null : nearbyName };
  });
}

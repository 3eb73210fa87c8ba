import type { Position } from './prayer-settings';

export interface CityRegion {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** Shown after a city's name, such as "UK" or "Michigan, US". */
  regionName: string;
  /** Every name of the region that a search accepts, as one search key. */
  regionKey: string;
  tz: string;
}

export interface City extends Position, CityRegion {
  name: string;
}

/**
 * Columns of the city list, ordered by descending population. The three large ones are single ASCII
 * strings, which Hermes stores at one byte per character and does not parse at start-up.
 */
export interface EncodedCities {
  /** One line per city. */
  searchKeys: string;
  /** One URI-encoded line per city, empty when the name is the capitalised search key. */
  names: string;
  /** Latitude, longitude and region index of each city, as fixed-width base-36 integers. */
  numbers: string;
  /** JSON of `CityRegion[]`. */
  regions: string;
  /** JSON of `[searchKey, cityIndex][]`. */
  alternateKeys: string;
}

export interface CityTable {
  searchKeys: string[];
  alternateKeys: [searchKey: string, cityIndex: number][];
  getPosition(cityIndex: number): Position;
  getCity(cityIndex: number): City;
}

const RADIX = 36;
const FIELD_WIDTH = 3;
const FIELD_COUNT = 3;
const UNITS_PER_DEGREE = 100;
/** Makes every coordinate non-negative. */
const UNIT_OFFSET = 180 * UNITS_PER_DEGREE;

/** Letters that Unicode does not decompose, and Arabic-script variants that keyboards interchange. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ə: 'a',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

/** Lowercase words separated by single spaces, without accents, apostrophes or punctuation. */
export function toCitySearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f]|[\u0640'`‘’ʻʼʾʿ]/g, '')
    .replace(/[^a-z]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^a-z0-9\u0621-\u06d3]+/g, ' ')
    .replace(/\bsaint /g, 'st ')
    .trim();
}

function capitalizeWords(searchKey: string): string {
  return searchKey.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

export function encodeCities(cities: (City & { alternateNames: string[] })[]): EncodedCities {
  const regionIndexes = new Map<string, number>();
  const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE) + UNIT_OFFSET;

  const fields = cities.flatMap(({ lat, lng, countryCode, regionName, regionKey, tz }) => {
    const regionJson = JSON.stringify({ countryCode, regionName, regionKey, tz });
    const regionIndex = regionIndexes.get(regionJson) ?? regionIndexes.size;
    regionIndexes.set(regionJson, regionIndex);
    return [toUnits(lat), toUnits(lng), regionIndex];
  });

  return {
    searchKeys: cities.map(({ name }) => toCitySearchKey(name)).join('\n'),
    names: cities
      .map(({ name }) => (name === capitalizeWords(toCitySearchKey(name)) ? '' : encodeURI(name)))
      .join('\n'),
    numbers: fields.map((field) => field.toString(RADIX).padStart(FIELD_WIDTH, '0')).join(''),
    regions: `[${[...regionIndexes.keys()].join(',')}]`,
    alternateKeys: JSON.stringify(
      cities.flatMap(({ alternateNames }, cityIndex) =>
        alternateNames.map((name) => [toCitySearchKey(name), cityIndex]),
      ),
    ),
  };
}

/** Creates no object per city: a row is decoded when it is read. */
export function decodeCities(encoded: EncodedCities): CityTable {
  const searchKeys = encoded.searchKeys.split('\n');
  const names = encoded.names.split('\n');
  const regions: CityRegion[] = JSON.parse(encoded.regions);

  const readField = (cityIndex: number, fieldIndex: number): number => {
    const start = (cityIndex * FIELD_COUNT + fieldIndex) * FIELD_WIDTH;
    return parseInt(encoded.numbers.slice(start, start + FIELD_WIDTH), RADIX);
  };

  const getPosition = (cityIndex: number): Position => ({
    lat: (readField(cityIndex, 0) - UNIT_OFFSET) / UNITS_PER_DEGREE,
    lng: (readField(cityIndex, 1) - UNIT_OFFSET) / UNITS_PER_DEGREE,
  });

  const getCity = (cityIndex: number): City => {
    const searchKey = searchKeys[cityIndex];
    const region = regions[readField(cityIndex, 2)];
    if (searchKey === undefined || !region) {
      throw new RangeError(`cityIndex is ${cityIndex}; expected 0 to ${searchKeys.length - 1}`);
    }
    const name = decodeURI(names[cityIndex] || capitalizeWords(searchKey));
    return { name, ...getPosition(cityIndex), ...region };
  };

  return { searchKeys, alternateKeys: JSON.parse(encoded.alternateKeys), getPosition, getCity };
}

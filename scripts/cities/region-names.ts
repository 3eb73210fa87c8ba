import { toCitySearchKey, type CityRegion } from '@/domain/city-table';

/** By country and GeoNames admin code, for the countries whose addresses name the subdivision. */
const SUBDIVISION_NAMES: Record<string, Record<string, string>> = {
  US: {
    AL: 'Alabama',
    AK: 'Alaska',
    AZ: 'Arizona',
    AR: 'Arkansas',
    CA: 'California',
    CO: 'Colorado',
    CT: 'Connecticut',
    DE: 'Delaware',
    DC: 'DC',
    FL: 'Florida',
    GA: 'Georgia',
    HI: 'Hawaii',
    ID: 'Idaho',
    IL: 'Illinois',
    IN: 'Indiana',
    IA: 'Iowa',
    KS: 'Kansas',
    KY: 'Kentucky',
    LA: 'Louisiana',
    ME: 'Maine',
    MD: 'Maryland',
    MA: 'Massachusetts',
    MI: 'Michigan',
    MN: 'Minnesota',
    MS: 'Mississippi',
    MO: 'Missouri',
    MT: 'Montana',
    NE: 'Nebraska',
    NV: 'Nevada',
    NH: 'New Hampshire',
    NJ: 'New Jersey',
    NM: 'New Mexico',
    NY: 'New York',
    NC: 'North Carolina',
    ND: 'North Dakota',
    OH: 'Ohio',
    OK: 'Oklahoma',
    OR: 'Oregon',
    PA: 'Pennsylvania',
    RI: 'Rhode Island',
    SC: 'South Carolina',
    SD: 'South Dakota',
    TN: 'Tennessee',
    TX: 'Texas',
    UT: 'Utah',
    VT: 'Vermont',
    VA: 'Virginia',
    WA: 'Washington',
    WV: 'West Virginia',
    WI: 'Wisconsin',
    WY: 'Wyoming',
  },
  CA: {
    '01': 'Alberta',
    '02': 'British Columbia',
    '03': 'Manitoba',
    '04': 'New Brunswick',
    '05': 'Newfoundland and Labrador',
    '07': 'Nova Scotia',
    '08': 'Ontario',
    '09': 'Prince Edward Island',
    '10': 'Quebec',
    '11': 'Saskatchewan',
    '12': 'Yukon',
    '13': 'Northwest Territories',
  },
};

const COUNTRY_SEARCH_TERMS: Record<string, string> = {
  AE: 'UAE',
  CA: 'AB BC MB NB NL NS NT ON PE QC SK YT',
  GB: 'Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  SA: 'KSA',
  TR: 'Turkey',
  US: 'USA America',
};

const shortCountryNames = new Intl.DisplayNames('en', { type: 'region', style: 'short' });
const longCountryNames = new Intl.DisplayNames('en', { type: 'region' });

export function describeRegion(countryCode: string, adminCode: string): Omit<CityRegion, 'tz'> {
  const subdivisionName = SUBDIVISION_NAMES[countryCode]?.[adminCode];
  const regionName = [subdivisionName, shortCountryNames.of(countryCode)].filter(Boolean).join(', ');
  const searchTerms = [
    regionName,
    countryCode,
    longCountryNames.of(countryCode),
    COUNTRY_SEARCH_TERMS[countryCode],
    subdivisionName && adminCode,
  ];
  const words = new Set(toCitySearchKey(searchTerms.join(' ')).split(' '));
  return { countryCode, regionName, regionKey: [...words].join(' ') };
}

export interface EmergencyRegion {
  /** As it reads after "in". */
  name: string;
  /** The general number, or the ambulance's where the services have separate ones. */
  emergencyNumber: string;
  helpline?: { name: string; number: string };
}

/** Mobile networks in most countries route this to the local emergency service. */
export const MOBILE_EMERGENCY_NUMBER = '112';

const REGIONS_BY_COUNTRY_CODE: Partial<Record<string, EmergencyRegion>> = {
  AE: { name: 'the UAE', emergencyNumber: '998' },
  AF: { name: 'Afghanistan', emergencyNumber: '102' },
  AL: { name: 'Albania', emergencyNumber: '112' },
  AT: { name: 'Austria', emergencyNumber: '112', helpline: { name: 'Telefonseelsorge', number: '142' } },
  AU: { name: 'Australia', emergencyNumber: '000', helpline: { name: 'Lifeline', number: '13 11 14' } },
  AZ: { name: 'Azerbaijan', emergencyNumber: '112' },
  BA: { name: 'Bosnia and Herzegovina', emergencyNumber: '124' },
  BD: { name: 'Bangladesh', emergencyNumber: '999' },
  BE: { name: 'Belgium', emergencyNumber: '112' },
  BH: { name: 'Bahrain', emergencyNumber: '999' },
  BN: { name: 'Brunei', emergencyNumber: '991' },
  BR: { name: 'Brazil', emergencyNumber: '192', helpline: { name: 'CVV', number: '188' } },
  CA: {
    name: 'Canada',
    emergencyNumber: '911',
    helpline: { name: 'Suicide Crisis Helpline', number: '988' },
  },
  CH: {
    name: 'Switzerland',
    emergencyNumber: '144',
    helpline: { name: 'Die Dargebotene Hand', number: '143' },
  },
  CN: { name: 'China', emergencyNumber: '120' },
  DE: {
    name: 'Germany',
    emergencyNumber: '112',
    helpline: { name: 'TelefonSeelsorge', number: '0800 111 0 111' },
  },
  DK: { name: 'Denmark', emergencyNumber: '112' },
  DZ: { name: 'Algeria', emergencyNumber: '14' },
  EG: { name: 'Egypt', emergencyNumber: '123' },
  ES: { name: 'Spain', emergencyNumber: '112', helpline: { name: 'Línea 024', number: '024' } },
  FI: { name: 'Finland', emergencyNumber: '112' },
  FR: { name: 'France', emergencyNumber: '112', helpline: { name: 'Prévention du suicide', number: '3114' } },
  GB: {
    name: 'the United Kingdom',
    emergencyNumber: '999',
    helpline: { name: 'Samaritans', number: '116 123' },
  },
  GH: { name: 'Ghana', emergencyNumber: '112' },
  ID: { name: 'Indonesia', emergencyNumber: '112' },
  IE: { name: 'Ireland', emergencyNumber: '112', helpline: { name: 'Samaritans', number: '116 123' } },
  IN: { name: 'India', emergencyNumber: '112', helpline: { name: 'Tele MANAS', number: '14416' } },
  IQ: { name: 'Iraq', emergencyNumber: '122' },
  IR: { name: 'Iran', emergencyNumber: '115' },
  IT: { name: 'Italy', emergencyNumber: '112' },
  JO: { name: 'Jordan', emergencyNumber: '911' },
  JP: { name: 'Japan', emergencyNumber: '119' },
  KE: { name: 'Kenya', emergencyNumber: '999' },
  KR: { name: 'South Korea', emergencyNumber: '119' },
  KW: { name: 'Kuwait', emergencyNumber: '112' },
  KZ: { name: 'Kazakhstan', emergencyNumber: '112' },
  LB: { name: 'Lebanon', emergencyNumber: '140' },
  LK: { name: 'Sri Lanka', emergencyNumber: '1990' },
  MA: { name: 'Morocco', emergencyNumber: '15' },
  MX: { name: 'Mexico', emergencyNumber: '911' },
  MY: {
    name: 'Malaysia',
    emergencyNumber: '999',
    helpline: { name: 'Befrienders KL', number: '03 7627 2929' },
  },
  NG: { name: 'Nigeria', emergencyNumber: '112' },
  NL: {
    name: 'the Netherlands',
    emergencyNumber: '112',
    helpline: { name: '113 Zelfmoordpreventie', number: '113' },
  },
  NO: { name: 'Norway', emergencyNumber: '113', helpline: { name: 'Mental Helse', number: '116 123' } },
  NZ: { name: 'New Zealand', emergencyNumber: '111', helpline: { name: 'Need to Talk', number: '1737' } },
  OM: { name: 'Oman', emergencyNumber: '9999' },
  PH: { name: 'the Philippines', emergencyNumber: '911' },
  PK: { name: 'Pakistan', emergencyNumber: '1122' },
  PS: { name: 'Palestine', emergencyNumber: '101' },
  QA: { name: 'Qatar', emergencyNumber: '999' },
  RU: { name: 'Russia', emergencyNumber: '112' },
  SA: { name: 'Saudi Arabia', emergencyNumber: '997' },
  SE: { name: 'Sweden', emergencyNumber: '112', helpline: { name: 'Självmordslinjen', number: '90101' } },
  SG: {
    name: 'Singapore',
    emergencyNumber: '995',
    helpline: { name: 'Samaritans of Singapore', number: '1767' },
  },
  TH: { name: 'Thailand', emergencyNumber: '1669' },
  TN: { name: 'Tunisia', emergencyNumber: '190' },
  TR: { name: 'Türkiye', emergencyNumber: '112' },
  US: {
    name: 'the United States',
    emergencyNumber: '911',
    helpline: { name: 'Suicide & Crisis Lifeline', number: '988' },
  },
  UZ: { name: 'Uzbekistan', emergencyNumber: '103' },
  ZA: { name: 'South Africa', emergencyNumber: '112', helpline: { name: 'SADAG', number: '0800 567 567' } },
};

export function findEmergencyRegion(countryCode: string | null): EmergencyRegion | undefined {
  return countryCode === null ? undefined : REGIONS_BY_COUNTRY_CODE[countryCode.toUpperCase()];
}

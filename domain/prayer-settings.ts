export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const CALC_METHODS = [
  'MuslimWorldLeague',
  'NorthAmerica',
  'MoonsightingCommittee',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'Turkey',
  'Singapore',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Jafari',
  'Tehran',
] as const;
export type CalcMethod = (typeof CALC_METHODS)[number];

export const ASR_METHODS = ['standard', 'hanafi'] as const;
export type AsrMethod = (typeof ASR_METHODS)[number];

/** Bound, in both directions, of a reminder's offset and of a prayer's adjustment. */
export const MAX_OFFSET_MINUTES = 30;

/** Minutes added to each computed time. */
export type PrayerAdjustments = Record<Prayer, number>;

export interface Position {
  lat: number;
  lng: number;
}

export interface PrayerSettings extends Position {
  /** IANA time zone of the position, which can differ from the device's. */
  tz: string;
  calcMethod: CalcMethod;
  asrMethod: AsrMethod;
  prayerAdjustments?: Partial<PrayerAdjustments>;
}

export interface ReminderSetting {
  prayer: Prayer;
  enabled: boolean;
  offsetMin: number;
}

export function mapPrayers<Value>(getValue: (prayer: Prayer) => Value): Record<Prayer, Value> {
  return {
    fajr: getValue('fajr'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}

/** One decimal is about 11 km: the most precise position that may leave the device. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

export function getOffsetDirection(offsetMin: number): 'before' | 'atStart' | 'after' {
  if (offsetMin === 0) return 'atStart';
  return offsetMin < 0 ? 'before' : 'after';
}

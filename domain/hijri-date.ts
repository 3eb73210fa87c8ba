import { countDaysBetween, type LocalDate } from './local-date';

export interface HijriDate {
  year: number;
  /** 1 for Muharram to 12 for Dhu al-Hijjah. */
  month: number;
  day: number;
}

const RAMADAN = 9;
const FIRST_YEAR = 1435;
const FIRST_YEAR_START_DATE = '2013-11-04';

// The Umm al-Qura calendar for 1435 to 1500 AH, from ICU. Bit N is set when month N + 1 has 30 days.
// A table is used because support for this calendar in Hermes's Intl varies by operating system.
const LONG_MONTH_MASKS = [
  0xb55, 0xaaa, 0x94d, 0x49d, 0x95d, 0x2ba, 0x5b5, 0x5aa, 0xd55, 0xa9a, 0x92e, 0x26e, 0x55d, 0xada, 0x6d4,
  0x6a5, 0xb27, 0xa4d, 0x4ad, 0x56d, 0xb5a, 0x754, 0xf49, 0xe92, 0xd26, 0xa56, 0x356, 0x6b5, 0xbaa, 0xb92,
  0xb25, 0x68b, 0xa9b, 0x55a, 0xada, 0x5b4, 0xda9, 0xb52, 0xa9a, 0x536, 0x276, 0x575, 0xaf2, 0x6d4, 0x6a9,
  0x555, 0x2ad, 0x4bd, 0x9ba, 0x574, 0xb69, 0xb52, 0xa95, 0x52d, 0xa5d, 0x4da, 0xad9, 0x6b2, 0xe95, 0xe2a,
  0xc96, 0x92e, 0xaad, 0x56a, 0xd65, 0xd4a,
];

/** Returns null for a date outside the table (November 2013 to November 2077). */
export function getHijriDate(localDate: LocalDate): HijriDate | null {
  let remainingDays = countDaysBetween(FIRST_YEAR_START_DATE, localDate);
  if (remainingDays < 0) return null;

  for (const [yearIndex, longMonthMask] of LONG_MONTH_MASKS.entries()) {
    for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) {
      const monthLength = longMonthMask & (1 << monthIndex) ? 30 : 29;
      if (remainingDays < monthLength) {
        return { year: FIRST_YEAR + yearIndex, month: monthIndex + 1, day: remainingDays + 1 };
      }
      remainingDays -= monthLength;
    }
  }
  return null;
}

export function isInRamadan(localDate: LocalDate): boolean {
  return getHijriDate(localDate)?.month === RAMADAN;
}

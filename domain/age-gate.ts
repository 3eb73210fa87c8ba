import { normalizeDigits } from './text';

const MINIMUM_AGE = 18;
const EARLIEST_BIRTH_YEAR = 1900;

export type AgeGroup = 'adult' | 'minor' | 'dependsOnBirthday';

/** Returns null unless `text` is a year from 1900 to `currentYear`. */
export function parseBirthYear(text: string, currentYear: number): number | null {
  const digits = normalizeDigits(text).trim();
  const year = Number(digits);
  return /^\d{4}$/.test(digits) && year >= EARLIEST_BIRTH_YEAR && year <= currentYear ? year : null;
}

export function classifyBirthYear(birthYear: number, currentYear: number): AgeGroup {
  const ageAtYearEnd = currentYear - birthYear;
  if (ageAtYearEnd === MINIMUM_AGE) return 'dependsOnBirthday';
  return ageAtYearEnd > MINIMUM_AGE ? 'adult' : 'minor';
}

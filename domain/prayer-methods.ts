import { CalculationMethod, CalculationParameters, Madhab } from 'adhan';

import { isInRamadan } from './hijri-date';
import type { LocalDate } from './local-date';
import { CALC_METHODS, type CalcMethod, type PrayerSettings } from './prayer-settings';
import type { Madhhab } from './source';

const JAFARI_ANGLES = { fajr: 16, isha: 14, maghrib: 4 };
const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;

const SUNNI_METHOD_COUNTRIES: Partial<Record<CalcMethod, string[]>> = {
  NorthAmerica: ['US', 'CA'],
  UmmAlQura: ['SA', 'YE'],
  Egyptian: ['EG', 'SD', 'SS', 'LY', 'SY', 'LB'],
  Karachi: ['PK', 'IN', 'BD', 'AF', 'NP', 'LK'],
  Turkey: ['TR'],
  Singapore: ['SG', 'MY', 'ID', 'BN'],
  Dubai: ['AE'],
  Kuwait: ['KW'],
  Qatar: ['QA'],
};

/** `countryCode` is ISO 3166-1 alpha-2, and absent while no location is chosen. */
export function getDefaultCalcMethod(madhhab: Madhhab, countryCode?: string | null): CalcMethod {
  if (madhhab === 'shia') return countryCode === 'IR' ? 'Tehran' : 'Jafari';
  const countryMethod = CALC_METHODS.find((method) =>
    SUNNI_METHOD_COUNTRIES[method]?.includes(countryCode ?? ''),
  );
  return countryMethod ?? 'MuslimWorldLeague';
}

/** A default method follows the new `madhhab`; any other method was the user's choice and is kept. */
export function buildMadhhabChanges(
  profile: { madhhab: Madhhab; calcMethod: CalcMethod; countryCode: string | null },
  madhhab: Madhhab,
): { madhhab: Madhhab; calcMethod?: CalcMethod } {
  if (profile.calcMethod !== getDefaultCalcMethod(profile.madhhab, profile.countryCode)) return { madhhab };
  return { madhhab, calcMethod: getDefaultCalcMethod(madhhab, profile.countryCode) };
}

/** adhan has no Jafari preset and does not delay Umm al-Qura's Isha in Ramadan. */
export function createCalculationParameters(
  localDate: LocalDate,
  { calcMethod, asrMethod }: PrayerSettings,
): CalculationParameters {
  const { fajr, isha, maghrib } = JAFARI_ANGLES;
  const parameters =
    calcMethod === 'Jafari'
      ? new CalculationParameters('Other', fajr, isha, 0, maghrib)
      : CalculationMethod[calcMethod]();

  parameters.madhab = asrMethod === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  if (calcMethod === 'UmmAlQura' && isInRamadan(localDate)) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  }
  return parameters;
}

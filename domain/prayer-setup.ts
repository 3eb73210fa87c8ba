import { z } from 'zod';

import { prayerLocationSchema, type ProfileLocation, toProfileLocation } from './prayer-location';
import { getDefaultCalcMethod } from './prayer-methods';
import { ASR_METHODS, CALC_METHODS, type CalcMethod, type PrayerSettings } from './prayer-settings';
import type { Madhhab } from './source';

export const prayerSetupSchema = z.object({
  location: prayerLocationSchema.nullable(),
  /** Null until the user picks a method, so that the default follows madhhab and country. */
  calcMethod: z.enum(CALC_METHODS).nullable(),
  asrMethod: z.enum(ASR_METHODS),
});

/** The answers of onboarding's prayer step. */
export type PrayerSetup = z.infer<typeof prayerSetupSchema>;

export const EMPTY_PRAYER_SETUP: PrayerSetup = { location: null, calcMethod: null, asrMethod: 'standard' };

export function resolveCalcMethod(setup: PrayerSetup, madhhab: Madhhab): CalcMethod {
  return setup.calcMethod ?? getDefaultCalcMethod(madhhab, setup.location?.countryCode);
}

/** Returns null while no location is chosen. */
export function toPrayerProfileFields(
  setup: PrayerSetup,
  madhhab: Madhhab,
): (ProfileLocation & Pick<PrayerSettings, 'calcMethod' | 'asrMethod'>) | null {
  const { location, asrMethod } = setup;
  return (
    location && { ...toProfileLocation(location), calcMethod: resolveCalcMethod(setup, madhhab), asrMethod }
  );
}

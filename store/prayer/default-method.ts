import { getCityTable } from '@/data/cities';
import { findNearestCity } from '@/domain/city-search';
import { getDefaultCalcMethod } from '@/domain/prayer-methods';
import type { CalcMethod } from '@/domain/prayer-settings';
import type { Madhhab } from '@/domain/source';
import type { Profile, ProfileChanges } from '@/store/records/record-types';

/** The profile holds no country, so it comes from the nearest city. */
export function findDefaultMethod({
  madhhab,
  lat,
  lng,
}: Pick<Profile, 'madhhab' | 'lat' | 'lng'>): CalcMethod {
  if (lat === null || lng === null) return getDefaultCalcMethod(madhhab);
  return getDefaultCalcMethod(madhhab, findNearestCity(getCityTable(), { lat, lng }).countryCode);
}

/** A default method follows the new madhhab; any other method was the user's choice and is kept. */
export function buildMadhhabChanges(profile: Profile, madhhab: Madhhab): ProfileChanges {
  if (profile.calcMethod !== findDefaultMethod(profile)) return { madhhab };
  return { madhhab, calcMethod: findDefaultMethod({ ...profile, madhhab }) };
}

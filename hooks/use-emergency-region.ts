import { useLocales } from 'expo-localization';

import { type EmergencyRegion, findEmergencyRegion } from '@/domain/emergency-regions';

import { useProfile } from './use-profile';

/** The country of the prayer location comes first, because a phone's region setting is often left at US. */
export function useEmergencyRegion(): EmergencyRegion | undefined {
  const [{ regionCode }] = useLocales();
  return findEmergencyRegion(useProfile()?.countryCode ?? regionCode);
}

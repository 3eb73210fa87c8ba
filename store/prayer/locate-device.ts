import { i18n } from '@/constants/i18n';
import { getCityTable } from '@/data/cities';
import { findNearestCity, formatCityLabel } from '@/domain/city-search';
import type { PrayerLocation } from '@/domain/prayer-location';
import { getDeviceTimeZone } from '@/services/device-calendar';
import type { DeviceLocation } from '@/services/location.service';

export type LocationFailure = 'denied' | 'unavailable';

type LocationResult = { status: 'found'; location: PrayerLocation } | { status: LocationFailure };

const MAX_DISTANCE_IN_CITY_KM = 20;

/** Names the position from the bundled city list, so no geocoding service receives it. */
export async function locateDevice(deviceLocation: DeviceLocation): Promise<LocationResult> {
  const result = await deviceLocation.requestPosition();
  if (result.status !== 'found') return result;

  const nearestCity = findNearestCity(getCityTable(), result.position);
  const label = formatCityLabel(nearestCity);
  const isInCity = nearestCity.distanceKm <= MAX_DISTANCE_IN_CITY_KM;
  return {
    status: 'found',
    location: {
      ...result.position,
      city: isInCity ? label : i18n.t('prayer.location.near', { city: label }),
      countryCode: nearestCity.countryCode,
      // The nearest city can lie across a time zone border.
      tz: getDeviceTimeZone(),
      source: 'device',
    },
  };
}

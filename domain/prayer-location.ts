import { z } from 'zod';

import { getUtcOffsetMinutes } from './local-date';
import { type PrayerSettings, roundCoordinate } from './prayer-settings';

export const prayerLocationSchema = z.object({
  city: z.string(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  tz: z.string(),
  source: z.enum(['device', 'cityList']),
});

/** A location as the user chose it, with a position that never leaves the device. */
export type PrayerLocation = z.infer<typeof prayerLocationSchema>;

export type ProfileLocation = Omit<PrayerLocation, 'source'>;

type PrayerProfile = Omit<PrayerSettings, 'lat' | 'lng'> & { lat: number | null; lng: number | null };

export function toProfileLocation({ city, countryCode, lat, lng, tz }: PrayerLocation): ProfileLocation {
  return { city, countryCode, tz, lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
}

/** False once another device has moved the profile to a different location. */
export function isLocationInProfile(location: PrayerLocation, profile: PrayerProfile): boolean {
  const { lat, lng } = toProfileLocation(location);
  return lat === profile.lat && lng === profile.lng;
}

/** Prefers this device's precise position to the profile's rounded one. */
export function resolvePrayerSettings(
  profile: PrayerProfile,
  location: PrayerLocation | null,
): PrayerSettings | null {
  const { lat, lng } = location && isLocationInProfile(location, profile) ? location : profile;
  if (lat === null || lng === null) return null;
  const { tz, calcMethod, asrMethod, prayerAdjustments } = profile;
  return { lat, lng, tz, calcMethod, asrMethod, prayerAdjustments };
}

interface TimeZones {
  device: string;
  location: string;
  /** The device's zone when the user last chose or confirmed the location on this device. */
  confirmed: string | null;
}

export function hasTimeZoneChanged({ device, location, confirmed }: TimeZones, now: Date): boolean {
  if (device === location || device === confirmed) return false;
  // One zone can have two ids (Asia/Kolkata, Asia/Calcutta), so a new device compares offsets.
  return confirmed !== null || getUtcOffsetMinutes(now, device) !== getUtcOffsetMinutes(now, location);
}

/** Returns "Dearborn" for "Dearborn, Michigan, US". */
export function getCityName(cityLabel: string): string {
  return cityLabel.replace(/,.*/, '');
}

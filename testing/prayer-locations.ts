import type { PrayerSettings } from '@/domain/prayer-settings';

const LOCATIONS = {
  apia: { lat: -13.83, lng: -171.77, tz: 'Pacific/Apia' },
  birmingham: { lat: 52.48, lng: -1.9, tz: 'Europe/London' },
  dearborn: { lat: 42.3223, lng: -83.1763, tz: 'America/Detroit' },
  honolulu: { lat: 21.31, lng: -157.86, tz: 'Pacific/Honolulu' },
  karachi: { lat: 24.8607, lng: 67.0011, tz: 'Asia/Karachi' },
  kashgar: { lat: 39.47, lng: 75.99, tz: 'Asia/Shanghai' },
  kiritimati: { lat: 1.87, lng: -157.43, tz: 'Pacific/Kiritimati' },
  makkah: { lat: 21.4225, lng: 39.8262, tz: 'Asia/Riyadh' },
  oslo: { lat: 59.9139, lng: 10.7522, tz: 'Europe/Oslo' },
  taveuni: { lat: -16.8, lng: -180, tz: 'Pacific/Fiji' },
  tromso: { lat: 69.6492, lng: 18.9553, tz: 'Europe/Oslo' },
  trondheim: { lat: 63.4305, lng: 10.3951, tz: 'Europe/Oslo' },
};

export function createPrayerSettings(
  locationName: keyof typeof LOCATIONS,
  overrides: Partial<PrayerSettings> = {},
): PrayerSettings {
  return { ...LOCATIONS[locationName], calcMethod: 'MuslimWorldLeague', asrMethod: 'standard', ...overrides };
}

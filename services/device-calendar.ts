import { getCalendars } from 'expo-localization';

/** Read natively, because Hermes caches the time zone until the app restarts. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

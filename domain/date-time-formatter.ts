/** Zones of the city list that some operating systems know only by another id with the same rules. */
const EQUIVALENT_TIME_ZONES: Partial<Record<string, string>> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kiev': 'Europe/Kyiv',
  'Europe/Kyiv': 'Europe/Kiev',
};

/**
 * Hermes throws for a `timeZone` that the operating system does not list, and iOS omits even some ids
 * that it reports as the device's own. An id with no accepted equivalent gives the device's zone.
 */
export function createDateTimeFormatter(
  locale: string,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  for (const candidate of [timeZone, EQUIVALENT_TIME_ZONES[timeZone]]) {
    try {
      return new Intl.DateTimeFormat(locale, { ...options, timeZone: candidate });
    } catch {
      continue;
    }
  }
  return new Intl.DateTimeFormat(locale, options);
}

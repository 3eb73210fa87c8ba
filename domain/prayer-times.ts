import { Coordinates, PrayerTimes } from 'adhan';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { resolveDailyTimes, type DailyPrayerTimes, type PrayerTime } from './high-latitude-times';
import { addLocalDays, getLocalDate, getUtcOffsetMinutes, type LocalDate } from './local-date';
import { createCalculationParameters } from './prayer-methods';
import { mapPrayers, PRAYERS, type Prayer, type PrayerSettings } from './prayer-settings';

export interface PrayerOccurrence extends PrayerTime {
  prayer: Prayer;
  /** The date of the timetable row. A summer Isha can start after that date's midnight. */
  localDate: LocalDate;
}

/** Keeps each day between two solar midnights, so that Isha always precedes the next Fajr. */
const MAX_MINUTES_FROM_NOON = minutesInDay / 2 - 3;

/**
 * adhan reads the host's calendar fields of its date and takes them as the solar date at the
 * longitude, which is one day behind the civil date in zones such as Pacific/Apia.
 */
function toAdhanDate(localDate: LocalDate, longitude: number, timeZone: string): Date {
  const utcOffsetMinutes = getUtcOffsetMinutes(new Date(`${localDate}T12:00:00Z`), timeZone);
  const dayShift = Math.round(longitude / 360 - utcOffsetMinutes / minutesInDay);
  const solarDate = new Date(addLocalDays(localDate, dayShift));
  return new Date(solarDate.getUTCFullYear(), solarDate.getUTCMonth(), solarDate.getUTCDate(), 12);
}

/** Applies the adjustments, then moves any time that is out of order and marks it as estimated. */
function adjustInOrder(times: DailyPrayerTimes, settings: PrayerSettings): DailyPrayerTimes {
  const noonMinute = times.dhuhr.startAt.getTime() / millisecondsInMinute;
  let earliestMinute = noonMinute - MAX_MINUTES_FROM_NOON;

  return mapPrayers((prayer) => {
    const { startAt, isEstimated } = times[prayer];
    const adjustedMinute =
      startAt.getTime() / millisecondsInMinute + (settings.prayerAdjustments?.[prayer] ?? 0);
    const laterPrayerCount = PRAYERS.length - 1 - PRAYERS.indexOf(prayer);
    const latestMinute = noonMinute + MAX_MINUTES_FROM_NOON - laterPrayerCount;
    const minute = Math.min(Math.max(adjustedMinute, earliestMinute), latestMinute);

    earliestMinute = minute + 1;
    return {
      startAt: new Date(minute * millisecondsInMinute),
      isEstimated: isEstimated || minute !== adjustedMinute,
    };
  });
}

/** Returns five strictly increasing times for `localDate`, the calendar date in `settings.tz`. */
export function computePrayerTimes(localDate: LocalDate, settings: PrayerSettings): DailyPrayerTimes {
  // adhan treats longitude -180 as +180.
  const longitude = settings.lng === -180 ? 180 : settings.lng;
  const adhanDate = toAdhanDate(localDate, longitude, settings.tz);

  const times = resolveDailyTimes(settings.lat, (latitude, nightRule) => {
    const parameters = createCalculationParameters(localDate, settings);
    parameters.highLatitudeRule = nightRule;
    return new PrayerTimes(new Coordinates(latitude, longitude), adhanDate, parameters);
  });
  return adjustInOrder(times, settings);
}

export function listPrayers(localDate: LocalDate, settings: PrayerSettings): PrayerOccurrence[] {
  const times = computePrayerTimes(localDate, settings);
  return PRAYERS.map((prayer) => ({ prayer, localDate, ...times[prayer] }));
}

export function findNextPrayer(now: Date, settings: PrayerSettings): PrayerOccurrence {
  // The search starts on the previous date, whose Maghrib and Isha can fall after midnight.
  let localDate = addLocalDays(getLocalDate(now, settings.tz), -1);
  for (let dayIndex = 0; dayIndex < 4; dayIndex += 1) {
    const nextPrayer = listPrayers(localDate, settings).find(({ startAt }) => startAt > now);
    if (nextPrayer) return nextPrayer;
    localDate = addLocalDays(localDate, 1);
  }
  throw new RangeError('No prayer time follows `now`; expected finite settings.lat and settings.lng');
}

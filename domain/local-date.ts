import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createDateTimeFormatter } from './date-time-formatter';

// Every function takes the time zone explicitly: on Hermes, the local getters of `Date` keep the
// previous offset after the device's time zone changes.

/** A calendar date as YYYY-MM-DD. Values compare chronologically as strings. */
export type LocalDate = string;

/** A time of day as HH:MM, from 00:00 to 23:59. */
export type LocalTime = string;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Constructing a formatter costs far more than using one, so each is built once. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterCache.get(timeZone) ??
    createDateTimeFormatter('en-US', timeZone, {
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formatterCache.set(timeZone, formatter);
  return formatter;
}

/** Returns a `Date` whose UTC fields equal the wall-clock time in `timeZone`, to the minute. */
function toWallClock(instant: Date, timeZone: string): Date {
  const text = getFormatter(timeZone).format(instant);
  // Separators vary by operating system, and some engines print midnight as hour 24.
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

function parseAsUtc(localDate: LocalDate, localTime: LocalTime = '00:00'): number {
  return Date.parse(`${localDate}T${localTime}:00Z`);
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return toWallClock(instant, timeZone).toISOString().slice(0, 10);
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  return toWallClock(instant, timeZone).toISOString().slice(11, 16);
}

/** Returns 0 to 23. */
export function getLocalHour(instant: Date, timeZone: string): number {
  return toWallClock(instant, timeZone).getUTCHours();
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(localDate: LocalDate): number {
  return new Date(parseAsUtc(localDate)).getUTCDay();
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const offsetMs = toWallClock(instant, timeZone).getTime() - instant.getTime();
  // The wall-clock time has no seconds; `|| 0` replaces negative zero.
  return Math.ceil(offsetMs / millisecondsInMinute) || 0;
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date(parseAsUtc(localDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (parseAsUtc(endDate) - parseAsUtc(startDate)) / millisecondsInDay;
}

/**
 * At a daylight saving transition, a repeated time resolves to its first occurrence and a skipped
 * time moves forward by the length of the gap.
 */
export function getInstantAt(localDate: LocalDate, localTime: LocalTime, timeZone: string): Date {
  const wallClockMs = parseAsUtc(localDate, localTime);
  const applyOffsetAt = (epochMs: number): Date =>
    new Date(wallClockMs - getUtcOffsetMinutes(new Date(epochMs), timeZone) * millisecondsInMinute);

  const withEarlierOffset = applyOffsetAt(wallClockMs - millisecondsInDay);
  const withLaterOffset = applyOffsetAt(wallClockMs + millisecondsInDay);
  const match = [withEarlierOffset, withLaterOffset].find(
    (candidate) => toWallClock(candidate, timeZone).getTime() === wallClockMs,
  );
  return match ?? withEarlierOffset;
}

import { HighLatitudeRule, type PrayerTimes } from 'adhan';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Prayer } from './prayer-settings';

export interface PrayerTime {
  startAt: Date;
  /** True when the time comes from an approximation and not from the method's own definition. */
  isEstimated: boolean;
}

export type DailyPrayerTimes = Record<Prayer, PrayerTime>;

type NightRule = (typeof HighLatitudeRule)[keyof typeof HighLatitudeRule];

/** Runs adhan for one date, longitude and method. */
export type AdhanCalculator = (latitude: number, nightRule: NightRule) => PrayerTimes;

/** The sun rises and sets on every day of the year at this latitude. */
const POLAR_REFERENCE_LATITUDE = 60;
/** From this latitude, adhan limits the Moonsighting Committee's twilight to 1/7 of the night. */
const MOONSIGHTING_RULE_LATITUDE = 55;
/** With sunrise or sunset nearer than this to solar noon or midnight, adhan's result is unstable. */
const MIN_HORIZON_MARGIN_MS = 20 * millisecondsInMinute;
const MIN_MAGHRIB_DURATION_MS = 5 * millisecondsInMinute;

function getElapsedMs(start: Date, end: Date): number {
  return end.getTime() - start.getTime();
}

function interpolateTime(start: Date, end: Date, fraction: number): PrayerTime {
  const minuteCount = Math.ceil((getElapsedMs(start, end) * fraction) / millisecondsInMinute);
  return {
    startAt: new Date(start.getTime() + minuteCount * millisecondsInMinute),
    isEstimated: true,
  };
}

// adhan returns an invalid Date for an event that does not occur; every comparison with it is false.
function hasDayAndNight({ fajr, sunrise, dhuhr, sunset, isha }: PrayerTimes): boolean {
  const isStable = (halfDayMs: number): boolean =>
    halfDayMs >= MIN_HORIZON_MARGIN_MS && halfDayMs <= millisecondsInDay / 2 - MIN_HORIZON_MARGIN_MS;
  return (
    isStable(getElapsedMs(sunrise, dhuhr)) &&
    isStable(getElapsedMs(dhuhr, sunset)) &&
    fajr < sunrise &&
    sunset < isha
  );
}

/** A sun that stays on the horizon casts no shadow of the defined length. */
function resolveAsr({ dhuhr, asr, sunset }: PrayerTimes): PrayerTime {
  const isInOrder = dhuhr < asr && asr < sunset;
  return isInOrder ? { startAt: asr, isEstimated: false } : interpolateTime(dhuhr, sunset, 1 / 2);
}

/** adhan falls back to sunset when the sun does not reach the Maghrib angle before Isha. */
function resolveMaghrib({ sunset, maghrib, isha, calculationParameters }: PrayerTimes): PrayerTime {
  const { maghribAngle, ishaAngle } = calculationParameters;
  const isAngleReached = sunset < maghrib && getElapsedMs(maghrib, isha) >= MIN_MAGHRIB_DURATION_MS;
  return maghribAngle === 0 || isAngleReached
    ? { startAt: maghrib, isEstimated: false }
    : interpolateTime(sunset, isha, maghribAngle / ishaAngle);
}

function isLimitedByMoonsightingRule(times: PrayerTimes, twilightMs: number): boolean {
  const nightMs = millisecondsInDay - getElapsedMs(times.sunrise, times.sunset);
  return (
    times.calculationParameters.method === 'MoonsightingCommittee' &&
    times.coordinates.latitude >= MOONSIGHTING_RULE_LATITUDE &&
    // The tolerance covers adhan's rounding to the minute.
    twilightMs >= nightMs / 7 - 2 * millisecondsInMinute
  );
}

function resolveOrdinaryDay(times: PrayerTimes, calculate: AdhanCalculator): DailyPrayerTimes {
  // The two rules agree exactly when the sun reaches the method's angle and no limit applies.
  const unlimitedTimes = calculate(times.coordinates.latitude, HighLatitudeRule.MiddleOfTheNight);
  const resolveTwilight = (prayer: 'fajr' | 'isha', twilightMs: number): PrayerTime => ({
    startAt: times[prayer],
    isEstimated:
      getElapsedMs(times[prayer], unlimitedTimes[prayer]) !== 0 ||
      isLimitedByMoonsightingRule(times, twilightMs),
  });

  return {
    fajr: resolveTwilight('fajr', getElapsedMs(times.fajr, times.sunrise)),
    dhuhr: { startAt: times.dhuhr, isEstimated: false },
    asr: resolveAsr(times),
    maghrib: resolveMaghrib(times),
    isha: resolveTwilight('isha', getElapsedMs(times.sunset, times.isha)),
  };
}

/** Solar noon occurs at every latitude, and a polar night can still have dawn and dusk. */
function resolvePolarDay(local: PrayerTimes, reference: PrayerTimes): DailyPrayerTimes {
  const maghribAt = resolveMaghrib(reference).startAt;
  const hasDawn = local.fajr < reference.sunrise && Number.isNaN(local.sunrise.getTime());
  const hasDusk = hasDawn && getElapsedMs(maghribAt, local.isha) >= MIN_MAGHRIB_DURATION_MS;

  return {
    fajr: { startAt: hasDawn ? local.fajr : reference.fajr, isEstimated: !hasDawn },
    dhuhr: { startAt: local.dhuhr, isEstimated: false },
    asr: { startAt: reference.asr, isEstimated: true },
    maghrib: { startAt: maghribAt, isEstimated: true },
    isha: { startAt: hasDusk ? local.isha : reference.isha, isEstimated: !hasDusk },
  };
}

/** Returns five valid times at any latitude, replacing those that the sun does not define. */
export function resolveDailyTimes(latitude: number, calculate: AdhanCalculator): DailyPrayerTimes {
  const times = calculate(latitude, HighLatitudeRule.TwilightAngle);
  if (hasDayAndNight(times)) return resolveOrdinaryDay(times, calculate);

  const referenceLatitude = Math.sign(latitude) * POLAR_REFERENCE_LATITUDE;
  return resolvePolarDay(times, calculate(referenceLatitude, HighLatitudeRule.TwilightAngle));
}

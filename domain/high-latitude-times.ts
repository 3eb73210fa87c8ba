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
/** adhan's sunrise and sunset are unstable when the day or the night is shorter than this. */
const MIN_DAY_OR_NIGHT_MS = 60 * millisecondsInMinute;
const MIN_PRAYER_GAP_MS = 5 * millisecondsInMinute;

function getElapsedMs(start: Date, end: Date): number {
  return end.getTime() - start.getTime();
}

function isSeparated(earlier: Date, later: Date): boolean {
  return getElapsedMs(earlier, later) >= MIN_PRAYER_GAP_MS;
}

function interpolateTime(start: Date, end: Date, fraction: number): PrayerTime {
  const minuteCount = Math.ceil((getElapsedMs(start, end) * fraction) / millisecondsInMinute);
  return {
    startAt: new Date(start.getTime() + minuteCount * millisecondsInMinute),
    isEstimated: true,
  };
}

// adhan returns an invalid Date for an event that does not occur; every comparison with it is false.
function hasDayAndNight(times: PrayerTimes): boolean {
  const { fajr, sunrise, sunset, isha, calculationParameters } = times;
  const sunriseAdjustmentMs = calculationParameters.methodAdjustments.sunrise * millisecondsInMinute;
  const dayMs = getElapsedMs(sunrise, sunset) + sunriseAdjustmentMs;
  return Math.min(dayMs, millisecondsInDay - dayMs) >= MIN_DAY_OR_NIGHT_MS && fajr < sunrise && sunset < isha;
}

/** A sun that stays on the horizon casts no shadow of the defined length. */
function resolveAsr({ dhuhr, asr, sunset }: PrayerTimes): PrayerTime {
  const isInOrder = isSeparated(dhuhr, asr) && isSeparated(asr, sunset);
  return isInOrder ? { startAt: asr, isEstimated: false } : interpolateTime(dhuhr, sunset, 1 / 2);
}

/** adhan falls back to sunset when the sun does not reach the Maghrib angle before Isha. */
function resolveMaghrib({ sunset, maghrib, isha, calculationParameters }: PrayerTimes): PrayerTime {
  const { maghribAngle, ishaAngle } = calculationParameters;
  const isAngleReached = sunset < maghrib && isSeparated(maghrib, isha);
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

/** Keeps what the local sun still defines: noon, Asr in a polar day, twilight in a polar night. */
function resolvePolarDay(local: PrayerTimes, reference: PrayerTimes): DailyPrayerTimes {
  const maghribAt = resolveMaghrib(reference).startAt;
  const isSummer = getElapsedMs(reference.sunrise, reference.sunset) > millisecondsInDay / 2;
  const hasAsrShadow = isSummer && local.dhuhr < local.asr && local.asr < reference.sunset;
  const hasDawn = !isSummer && local.fajr < reference.sunrise;
  const hasDusk = hasDawn && isSeparated(maghribAt, local.isha);

  return {
    fajr: { startAt: hasDawn ? local.fajr : reference.fajr, isEstimated: !hasDawn },
    dhuhr: { startAt: local.dhuhr, isEstimated: false },
    asr: { startAt: hasAsrShadow ? local.asr : reference.asr, isEstimated: !hasAsrShadow },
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

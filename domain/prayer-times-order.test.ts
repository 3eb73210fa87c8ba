import fc from 'fast-check';

import { createPrayerSettings } from '@/testing/prayer-locations';

import { addLocalDays } from './local-date';
import {
  ASR_METHODS,
  CALC_METHODS,
  mapPrayers,
  MAX_OFFSET_MINUTES,
  type PrayerSettings,
} from './prayer-settings';
import { computePrayerTimes, listPrayers } from './prayer-times';

function listDates(startDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addLocalDays(startDate, dayIndex));
}

/** An invalid Date also counts as out of order. */
function findOutOfOrderPrayers(localDates: string[], settings: PrayerSettings) {
  return localDates
    .flatMap((localDate) => listPrayers(localDate, settings))
    .filter(({ startAt }, index, prayers) => !(startAt > (prayers[index - 1]?.startAt ?? new Date(0))));
}

it.each(CALC_METHODS)('keeps all of 2027 in order in Tromsø with %s', (calcMethod) => {
  const settings = createPrayerSettings('tromso', { calcMethod });
  expect(findOutOfOrderPrayers(listDates('2027-01-01', 366), settings)).toEqual([]);
});

it('keeps consecutive days in order at any position, with any method and adjustments', () => {
  const adjustment = fc.constantFrom(-MAX_OFFSET_MINUTES, 0, MAX_OFFSET_MINUTES);
  const anySettings = fc.record({
    lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
    lng: fc.integer({ min: -180, max: 180 }),
    tz: fc.constant('UTC'),
    calcMethod: fc.constantFrom(...CALC_METHODS),
    asrMethod: fc.constantFrom(...ASR_METHODS),
    prayerAdjustments: fc.record(mapPrayers(() => adjustment)),
  });
  fc.assert(
    fc.property(anySettings, fc.nat(730), (settings, dayIndex) => {
      expect(findOutOfOrderPrayers(listDates(addLocalDays('2027-01-01', dayIndex), 2), settings)).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it.each([60, 62, 64, 66, 70])('starts Jafari Maghrib after sunset all year at latitude %d', (lat) => {
  const computeMaghrib = (localDate: string, calcMethod: PrayerSettings['calcMethod']) =>
    computePrayerTimes(localDate, createPrayerSettings('oslo', { lat, calcMethod })).maghrib.startAt;

  // The Muslim World League's Maghrib is sunset.
  const failingDates = listDates('2027-01-01', 365).filter(
    (localDate) => computeMaghrib(localDate, 'Jafari') <= computeMaghrib(localDate, 'MuslimWorldLeague'),
  );
  expect(failingDates).toEqual([]);
});

import { createPrayerSettings } from '@/testing/prayer-locations';

import { getInstantAt, getLocalDate, getLocalTime } from './local-date';
import { mapPrayers, type PrayerSettings } from './prayer-settings';
import { computePrayerTimes, findNextPrayer, listPrayers } from './prayer-times';

const JAFARI = { calcMethod: 'Jafari' } as const;

function computeClockTimes(localDate: string, settings: PrayerSettings) {
  const times = computePrayerTimes(localDate, settings);
  return mapPrayers((prayer) => getLocalTime(times[prayer].startAt, settings.tz));
}

function listEstimatedPrayers(localDate: string, settings: PrayerSettings) {
  return listPrayers(localDate, settings)
    .filter(({ isEstimated }) => isEstimated)
    .map(({ prayer }) => prayer);
}

describe('computePrayerTimes', () => {
  it('separates Jafari Maghrib, Isha and Fajr in Oslo at midsummer', () => {
    expect(computeClockTimes('2027-06-21', createPrayerSettings('oslo', JAFARI))).toMatchObject({
      fajr: '02:31',
      maghrib: '23:35',
      isha: '23:56',
    });
  });

  it('starts Jafari Maghrib after the 17:25 sunset in Dearborn', () => {
    expect(computeClockTimes('2027-01-15', createPrayerSettings('dearborn')).maghrib).toBe('17:25');
    expect(computeClockTimes('2027-01-15', createPrayerSettings('dearborn', JAFARI)).maghrib).toBe('17:45');
  });

  it.each([
    ['standard', '15:44'],
    ['hanafi', '16:28'],
  ] as const)('starts %s Asr at %s in Karachi', (asrMethod, expectedTime) => {
    const settings = createPrayerSettings('karachi', { calcMethod: 'Karachi', asrMethod });
    expect(computeClockTimes('2027-01-15', settings).asr).toBe(expectedTime);
  });

  it("delays Umm al-Qura's Isha to two hours after Maghrib in Ramadan", () => {
    const settings = createPrayerSettings('makkah', { calcMethod: 'UmmAlQura' });
    expect(computeClockTimes('2027-02-20', settings)).toMatchObject({ maghrib: '18:21', isha: '20:21' });
  });

  it('moves only the adjusted prayer', () => {
    const adjustedSettings = createPrayerSettings('karachi', { prayerAdjustments: { asr: -4 } });
    expect(computeClockTimes('2027-01-15', adjustedSettings)).toEqual({
      ...computeClockTimes('2027-01-15', createPrayerSettings('karachi')),
      asr: '15:40',
    });
  });

  it.each(['apia', 'kiritimati', 'taveuni', 'honolulu', 'kashgar'] as const)(
    'keeps every prayer on the requested date in %s',
    (locationName) => {
      const settings = createPrayerSettings(locationName);
      for (const localDate of ['2027-02-11', '2027-11-03']) {
        const dates = listPrayers(localDate, settings).map(({ startAt }) =>
          getLocalDate(startAt, settings.tz),
        );
        expect(dates).toEqual(Array(5).fill(localDate));
      }
    },
  );

  it.each([
    ['makkah', 'UmmAlQura', '2027-06-21', []],
    ['oslo', 'Jafari', '2027-12-21', []],
    ['oslo', 'Jafari', '2027-06-21', ['fajr', 'isha']],
    ['oslo', 'MoonsightingCommittee', '2027-12-21', []],
    ['oslo', 'MoonsightingCommittee', '2027-06-21', ['fajr', 'isha']],
    ['trondheim', 'Jafari', '2027-06-21', ['fajr', 'maghrib', 'isha']],
    ['tromso', 'MuslimWorldLeague', '2027-06-21', ['fajr', 'maghrib', 'isha']],
    ['tromso', 'MuslimWorldLeague', '2027-12-21', ['asr', 'maghrib']],
  ] as const)(
    'in %s with %s on %s, marks %j as estimated',
    (locationName, calcMethod, localDate, expected) => {
      expect(listEstimatedPrayers(localDate, createPrayerSettings(locationName, { calcMethod }))).toEqual(
        expected,
      );
    },
  );
});

describe('findNextPrayer', () => {
  it("returns the previous date's Isha just after midnight in Trondheim", () => {
    const now = getInstantAt('2027-06-22', '00:10', 'Europe/Oslo');
    expect(findNextPrayer(now, createPrayerSettings('trondheim', JAFARI))).toMatchObject({
      prayer: 'isha',
      localDate: '2027-06-21',
    });
  });

  it("returns the next date's Fajr from the instant that Isha starts", () => {
    const settings = createPrayerSettings('birmingham');
    const { isha } = computePrayerTimes('2027-12-31', settings);
    expect(findNextPrayer(isha.startAt, settings)).toMatchObject({ prayer: 'fajr', localDate: '2028-01-01' });
  });
});

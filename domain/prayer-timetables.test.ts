import { execFileSync } from 'node:child_process';

import { getInstantAt } from './local-date';
import type { PrayerSettings } from './prayer-settings';
import { computePrayerTimes, listPrayers } from './prayer-times';

// Rows of published timetables, as collected by batoulapps/adhan-js (MIT).
const TIMETABLES = [
  {
    publisher: 'Yeni Şafak, Ankara',
    location: { lat: 39.939382, lng: 32.819713, tz: 'Europe/Istanbul', calcMethod: 'Turkey' },
    toleranceMinutes: 2,
    rows: { '2019-01-01': '06:33 12:57 15:20 17:40 19:05', '2019-05-01': '04:07 12:51 16:40 19:49 21:18' },
  },
  {
    publisher: 'Umm al-Qura, Makkah',
    location: { lat: 21.427009, lng: 39.828685, tz: 'Asia/Riyadh', calcMethod: 'UmmAlQura' },
    toleranceMinutes: 0,
    rows: { '2016-01-05': '05:38 12:26 15:31 17:52 19:22', '2016-07-08': '04:18 12:26 15:43 19:07 20:37' },
  },
  {
    publisher: 'MUIS, Singapore',
    location: { lat: 1.370845, lng: 103.801456, tz: 'Asia/Singapore', calcMethod: 'Singapore' },
    toleranceMinutes: 2,
    rows: { '2020-01-01': '05:44 13:10 16:34 19:10 20:25', '2020-09-01': '05:43 13:06 16:16 19:09 20:18' },
  },
  {
    publisher: 'PrayTimes.org, Tehran',
    location: { lat: 35.715298, lng: 51.404343, tz: 'Asia/Tehran', calcMethod: 'Tehran' },
    toleranceMinutes: 1,
    rows: { '2018-01-01': '05:44 12:08 14:44 17:22 18:12', '2018-06-01': '04:06 13:02 16:51 20:36 21:34' },
  },
] as const;

const CASES = TIMETABLES.flatMap(({ location, rows, ...timetable }) => {
  const settings: PrayerSettings = { ...location, asrMethod: 'standard' };
  return Object.entries(rows).map(([localDate, row]) => ({ ...timetable, settings, localDate, row }));
});

it.each(CASES)('matches $publisher on $localDate', ({ settings, localDate, row, toleranceMinutes }) => {
  listPrayers(localDate, settings).forEach(({ startAt }, index) => {
    const publishedAt = getInstantAt(localDate, row.split(' ')[index]!, settings.tz);
    expect(Math.abs(startAt.getTime() - publishedAt.getTime()) / 60_000).toBeLessThanOrEqual(
      toleranceMinutes,
    );
  });
});

// A Jest worker cannot change its own time zone, so a child process computes the times.
it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'gives the same times when the host is in %s',
  (hostTimeZone) => {
    const script = `
      const { computePrayerTimes } = require('./prayer-times.ts');
      const cases = ${JSON.stringify(CASES)};
      JSON.stringify(cases.map(({ localDate, settings }) => computePrayerTimes(localDate, settings)));`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: hostTimeZone },
      encoding: 'utf8',
    });

    const expected = CASES.map(({ localDate, settings }) => computePrayerTimes(localDate, settings));
    expect(output.trim()).toBe(JSON.stringify(expected));
  },
);

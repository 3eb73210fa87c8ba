import { buildStreaks } from '@/testing/build-streaks';

import { countRecentCleanDays, getDayStatus, getTrackedPeriod, listPastStreaks } from './progress';

const NOW = new Date('2027-01-09T12:00:00Z');

const getPeriod = (startTimes: string[], timeZone = 'UTC') =>
  getTrackedPeriod(buildStreaks(startTimes), NOW, timeZone);

it('counts 87 of the last 90 days after relapses on three of them', () => {
  const period = getPeriod([
    '2026-01-01T12:00:00Z',
    '2026-10-11T12:00:00Z',
    '2026-10-12T12:00:00Z',
    '2026-12-01T01:00:00Z',
    '2026-12-01T23:00:00Z',
    '2027-01-09T02:00:00Z',
  ]);
  expect(countRecentCleanDays(period)).toEqual({ cleanDayCount: 87, dayCount: 90 });
});

it('counts no day before the first start', () => {
  expect(countRecentCleanDays(getPeriod(['2027-01-02T11:00:00Z']))).toEqual({
    cleanDayCount: 7,
    dayCount: 7,
  });
});

it.each([
  ['2026-12-31', 'untracked'],
  ['2027-01-04', 'relapse'],
  ['2027-01-05', 'clean'],
  ['2027-01-10', 'untracked'],
])('marks %s as %s in the device’s time zone', (localDate, expected) => {
  const period = getPeriod(['2027-01-01T12:00:00Z', '2027-01-05T03:00:00Z'], 'America/Detroit');
  expect(getDayStatus(period, localDate)).toBe(expected);
});

it('pairs each past streak with the relapse that ended it, newest first', () => {
  const streaks = buildStreaks(['2027-01-01', '2027-01-03', '2027-01-07']);
  expect(listPastStreaks(streaks)).toMatchObject([
    { startAt: '2027-01-03', relapse: { id: streaks[2]!.id } },
    { startAt: '2027-01-01', relapse: { id: streaks[1]!.id } },
  ]);
});

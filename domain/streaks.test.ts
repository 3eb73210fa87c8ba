import { computeBestStreakDays, computeStreakDuration, computeTotalCleanDays } from './streaks';

const NOW = new Date('2027-03-01T12:00:00Z');
const STREAKS = [
  { id: 'a', startAt: '2027-01-01T12:00:00Z', endAt: '2027-02-10T18:00:00Z', endNote: null },
  { id: 'b', startAt: '2027-02-10T18:00:00Z', endAt: null, endNote: null },
];

describe('computeStreakDuration', () => {
  it.each([
    ['two minutes across midnight', '2027-01-05T23:59:00Z', '2027-01-06T00:01:00Z', 0, 0],
    ['23:30 to 08:00', '2027-01-05T23:30:00Z', '2027-01-06T08:00:00Z', 0, 8],
    [
      'noon to noon as Oslo enters summer time',
      '2027-03-27T12:00:00+01:00',
      '2027-03-28T12:00:00+02:00',
      0,
      23,
    ],
    [
      'noon to 11:00 as Oslo leaves summer time',
      '2027-10-30T12:00:00+02:00',
      '2027-10-31T11:00:00+01:00',
      1,
      0,
    ],
    ['7 days and 1 hour', '2027-01-01T10:00:00Z', '2027-01-08T11:00:00Z', 7, 1],
    ['a start that is ahead of the device clock', '2027-01-02T00:00:00Z', '2027-01-01T00:00:00Z', 0, 0],
  ])('counts elapsed time for %s', (_name, startAt, now, days, hours) => {
    expect(computeStreakDuration(new Date(startAt), new Date(now))).toEqual({ days, hours });
  });
});

it('totals the whole days of closed and open streaks', () => {
  expect(computeTotalCleanDays(STREAKS, NOW)).toBe(40 + 18);
});

it('keeps the best streak after a relapse', () => {
  expect(computeBestStreakDays(STREAKS, NOW)).toBe(40);
});

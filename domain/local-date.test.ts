import fc from 'fast-check';

import {
  addLocalDays,
  countDaysBetween,
  getInstantAt,
  getLocalDate,
  getLocalHour,
  getLocalTime,
  getUtcOffsetMinutes,
  getWeekday,
} from './local-date';

it.each([
  ['Pacific/Kiritimati', '2027-01-02', '00:30', 840],
  ['Asia/Kathmandu', '2027-01-01', '16:15', 345],
  ['UTC', '2027-01-01', '10:30', 0],
  ['Pacific/Pago_Pago', '2026-12-31', '23:30', -660],
])('reads the date, time and offset of an instant in %s', (timeZone, ...expected) => {
  const instant = new Date('2027-01-01T10:30:59.999Z');
  expect([
    getLocalDate(instant, timeZone),
    getLocalTime(instant, timeZone),
    getUtcOffsetMinutes(instant, timeZone),
  ]).toEqual(expected);
});

it('reports midnight as hour 0', () => {
  expect(getLocalHour(new Date('2027-01-01T23:00:00Z'), 'Europe/Oslo')).toBe(0);
});

it('numbers weekdays from Sunday', () => {
  expect(['2027-01-09', '2027-01-10'].map(getWeekday)).toEqual([6, 0]);
});

it.each([
  ['2028-02-28', 2, '2028-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-27', 2, '2027-03-29'],
])('counts calendar days: %s plus %d is %s', (startDate, dayCount, endDate) => {
  expect(addLocalDays(startDate, dayCount)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});

it('moves a time that daylight saving skips forward by the gap', () => {
  expect(getLocalTime(getInstantAt('2027-03-28', '02:30', 'Europe/Oslo'), 'Europe/Oslo')).toBe('03:30');
});

it('resolves a time that daylight saving repeats to its first occurrence', () => {
  expect(getInstantAt('2027-10-31', '02:30', 'Europe/Oslo')).toEqual(new Date('2027-10-31T00:30:00Z'));
});

it('converts every existing wall-clock time to an instant that displays as that time', () => {
  const instants = fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const readWallClock = (value: Date) =>
        [getLocalDate(value, timeZone), getLocalTime(value, timeZone)] as const;
      expect(readWallClock(getInstantAt(...readWallClock(instant), timeZone))).toEqual(
        readWallClock(instant),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

import fc from 'fast-check';

import { countDaysBetween, getWeekday } from './local-date';
import { getMonthStart, listMonthWeeks } from './month-grid';

it('does not skip February when stepping back from the 31st', () => {
  expect(getMonthStart('2027-03-31', -1)).toBe('2027-02-01');
});

it('covers any month in weeks that begin on the first weekday', () => {
  const property = fc.property(
    fc.integer({ min: -120, max: 120 }),
    fc.nat(6),
    (monthOffset, firstWeekday) => {
      const monthStart = getMonthStart('2027-01-09', monthOffset);
      const weeks = listMonthWeeks(monthStart, firstWeekday);

      expect(new Set(weeks.map((week) => getWeekday(week[0]!)))).toEqual(new Set([firstWeekday]));
      expect(weeks.flat().filter((date) => getMonthStart(date) === monthStart)).toHaveLength(
        countDaysBetween(monthStart, getMonthStart(monthStart, 1)),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

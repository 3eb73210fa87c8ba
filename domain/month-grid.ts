import { daysInWeek } from 'date-fns/constants';

import { addLocalDays, countDaysBetween, getWeekday, type LocalDate } from './local-date';

/** Returns the first date of the month that is `monthOffset` months after the month of `localDate`. */
export function getMonthStart(localDate: LocalDate, monthOffset = 0): LocalDate {
  const date = new Date(localDate);
  date.setUTCMonth(date.getUTCMonth() + monthOffset, 1);
  return date.toISOString().slice(0, 10);
}

/** Lists the whole weeks that cover the month. `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function listMonthWeeks(monthStart: LocalDate, firstWeekday: number): LocalDate[][] {
  const leadingDayCount = (getWeekday(monthStart) - firstWeekday + daysInWeek) % daysInWeek;
  const gridStart = addLocalDays(monthStart, -leadingDayCount);
  const weekCount = Math.ceil(countDaysBetween(gridStart, getMonthStart(monthStart, 1)) / daysInWeek);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: daysInWeek }, (_, dayIndex) =>
      addLocalDays(gridStart, weekIndex * daysInWeek + dayIndex),
    ),
  );
}

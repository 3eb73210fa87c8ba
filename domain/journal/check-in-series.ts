import { addLocalDays, type LocalDate } from '@/domain/local-date';
import type { CheckIn } from '@/store/records/record-types';

export interface SeriesDay {
  localDate: LocalDate;
  checkIn: CheckIn | null;
}

export type CheckInAverages = Record<'mood' | 'urge' | 'prayers', number | null>;

/** Lists the `dayCount` dates up to `endDate`, oldest first. */
export function buildCheckInSeries(
  checkIns: readonly CheckIn[],
  endDate: LocalDate,
  dayCount: number,
): SeriesDay[] {
  const startDate = addLocalDays(endDate, 1 - dayCount);
  const recentCheckIns = checkIns.filter(({ localDate }) => localDate >= startDate);
  return Array.from({ length: dayCount }, (_, index) => {
    const localDate = addLocalDays(startDate, index);
    return { localDate, checkIn: recentCheckIns.find((checkIn) => checkIn.localDate === localDate) ?? null };
  });
}

function computeRoundedMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return Math.round((10 * values.reduce((sum, value) => sum + value, 0)) / values.length) / 10;
}

/** Means to one decimal. A missing day counts toward none, and an excused day not toward `prayers`. */
export function computeAverages(series: readonly SeriesDay[]): CheckInAverages {
  const checkIns = series.flatMap(({ checkIn }) => checkIn ?? []);
  return {
    mood: computeRoundedMean(checkIns.map(({ mood }) => mood)),
    urge: computeRoundedMean(checkIns.map(({ urge }) => urge)),
    prayers: computeRoundedMean(
      checkIns.filter(({ prayersExcused }) => !prayersExcused).map(({ prayersKept }) => prayersKept),
    ),
  };
}

/** Averages each `periodDays` days, counted back from the last, so that only the first period can be shorter. */
export function computePeriodAverages(series: readonly SeriesDay[], periodDays: number): CheckInAverages[] {
  const averages: CheckInAverages[] = [];
  for (let endIndex = series.length; endIndex > 0; endIndex -= periodDays) {
    averages.unshift(computeAverages(series.slice(Math.max(0, endIndex - periodDays), endIndex)));
  }
  return averages;
}

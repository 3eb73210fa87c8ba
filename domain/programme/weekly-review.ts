import { buildCheckInSeries, computeAverages, type SeriesDay } from '@/domain/journal/check-in-series';
import { isPresetTrigger } from '@/domain/journal/triggers';
import { addLocalDays, getLocalDate } from '@/domain/local-date';
import type { LessonCompletion } from '@/store/records/record-types';

import { countTriggers, MIN_EVENT_COUNT, type TriggerCount } from './patterns';
import { getRecentHistory, type HistoryInput } from './recent-history';

const REVIEW_DAY_COUNT = 7;
const MIN_TRACKED_DAY_COUNT = 3;

export interface WeeklyReview {
  series: SeriesDay[];
  /** Below seven when the first streak began during the week. */
  dayCount: number;
  cleanDayCount: number;
  checkInCount: number;
  sosCount: number;
  lessonCount: number;
  /** Like the two fields after it, null for a week with fewer than five check-ins. */
  meanUrge: number | null;
  previousMeanUrge: number | null;
  topTrigger: TriggerCount | null;
}

function computeMeanUrge(series: readonly SeriesDay[]): number | null {
  const checkInCount = series.filter(({ checkIn }) => checkIn !== null).length;
  return checkInCount < MIN_EVENT_COUNT ? null : computeAverages(series).urge;
}

/** Summarises the seven dates that end today. Returns null during the user's first three days. */
export function buildWeeklyReview(
  input: HistoryInput,
  lessonCompletions: readonly LessonCompletion[],
): WeeklyReview | null {
  const { today, timeZone, streaks } = input;
  const series = buildCheckInSeries(input.checkIns, today, REVIEW_DAY_COUNT);
  const firstTrackedDate = streaks[0] ? getLocalDate(new Date(streaks[0].startAt), timeZone) : today;
  // The first date is partial; counting it would put `dayCount` ahead of the streak.
  const trackedDates = series.map(({ localDate }) => localDate).filter((date) => date > firstTrackedDate);
  if (trackedDates.length < MIN_TRACKED_DAY_COUNT) return null;

  const { checkIns, events } = getRecentHistory(input, REVIEW_DAY_COUNT);
  const relapseDates = events.filter(({ kind }) => kind === 'relapse').map(({ localDate }) => localDate);
  const previousEndDate = addLocalDays(today, -REVIEW_DAY_COUNT);
  // Someone else may see Home, and a custom trigger could name the habit.
  const repeatedTrigger =
    countTriggers(checkIns).find(({ trigger, count }) => count > 1 && isPresetTrigger(trigger)) ?? null;
  return {
    series,
    dayCount: trackedDates.length,
    cleanDayCount: trackedDates.filter((date) => !relapseDates.includes(date)).length,
    checkInCount: checkIns.length,
    sosCount: events.filter(({ kind }) => kind === 'sos').length,
    lessonCount: lessonCompletions.filter(
      ({ completedAt }) => getLocalDate(new Date(completedAt), timeZone) > previousEndDate,
    ).length,
    meanUrge: computeMeanUrge(series),
    previousMeanUrge: computeMeanUrge(buildCheckInSeries(input.checkIns, previousEndDate, REVIEW_DAY_COUNT)),
    topTrigger: checkIns.length < MIN_EVENT_COUNT ? null : repeatedTrigger,
  };
}

import { addLocalDays } from '@/domain/local-date';
import type { LessonCompletion } from '@/store/records/record-types';
import { buildCheckIn, buildStreak } from '@/testing/record-builders';

import type { HistoryInput } from './recent-history';
import { buildWeeklyReview } from './weekly-review';

const TODAY = '2027-01-14';

const buildStreaks = (...startTimes: string[]) => startTimes.map((startAt) => buildStreak({ startAt }));
const buildCheckIns = (levels: number[]) =>
  levels.map((urge, index) =>
    buildCheckIn(addLocalDays(TODAY, index + 1 - levels.length), { urge, triggers: ['stress'] }),
  );

function buildReview(input: Partial<HistoryInput>, completions: LessonCompletion[] = []) {
  const streaks = buildStreaks('2026-12-01T12:00:00Z');
  return buildWeeklyReview(
    { checkIns: [], sosSessions: [], streaks, today: TODAY, timeZone: 'UTC', ...input },
    completions,
  );
}

it('is absent on the second day', () => {
  expect(buildReview({ streaks: buildStreaks('2027-01-13T08:00:00Z') })).toBeNull();
});

it('counts only the dates after the first streak began', () => {
  expect(buildReview({ streaks: buildStreaks('2027-01-11T08:00:00Z') })).toMatchObject({
    cleanDayCount: 3,
    dayCount: 3,
  });
});

it('subtracts one day for two relapses on the same date', () => {
  const streaks = buildStreaks('2026-12-01T12:00:00Z', '2027-01-10T01:00:00Z', '2027-01-10T22:00:00Z');
  expect(buildReview({ streaks })).toMatchObject({ cleanDayCount: 6, dayCount: 7 });
});

it('compares the mean urge level with that of the previous week', () => {
  const checkIns = buildCheckIns([6, 6, 6, 7, 7, 3, 3, 3, 3, 3, 3, 3]);
  expect(buildReview({ checkIns })).toMatchObject({ meanUrge: 3, previousMeanUrge: 6.4 });
});

it('gives no mean and no trigger below five check-ins', () => {
  expect(buildReview({ checkIns: buildCheckIns([9, 9, 9, 9]) })).toMatchObject({
    meanUrge: null,
    topTrigger: null,
  });
});

it('counts only the lessons of the last seven dates', () => {
  const completions = [
    { lessonId: 'sleep', completedAt: '2027-01-07T23:59:00Z' },
    { lessonId: 'stress', completedAt: '2027-01-08T00:00:00Z' },
  ];
  expect(buildReview({}, completions)?.lessonCount).toBe(1);
});

it('never names a trigger that the user typed', () => {
  const checkIns = buildCheckIns([5, 5, 5, 5, 5]).map((checkIn) => ({ ...checkIn, triggers: ['That site'] }));
  expect(buildReview({ checkIns })?.topTrigger).toBeNull();
});

import { createHash } from 'node:crypto';

import { PRESET_TRIGGERS } from '@/domain/journal/triggers';
import { addLocalDays } from '@/domain/local-date';

import { suggestReminderTime } from './hardest-hours';
import { analyzePatterns, type Pattern, PATTERN_WINDOW_DAYS } from './patterns';
import type { RecentHistory, UrgeEvent } from './recent-history';

const MONDAY = '2026-11-02';

const buildEvent = (dayIndex: number, hour: number): UrgeEvent => ({
  kind: 'sos',
  localDate: addLocalDays(MONDAY, dayIndex),
  hour,
});
const buildDailyEvents = (hours: number[]) => hours.map((hour, dayIndex) => buildEvent(dayIndex, hour));
const buildCheckIns = (levels: number[], triggers: string[] = []) =>
  levels.map((urge, dayIndex) => ({ localDate: addLocalDays(MONDAY, dayIndex), urge, triggers }));

function findPattern(kind: Pattern['kind'], history: Partial<RecentHistory>) {
  return analyzePatterns({ checkIns: [], events: [], ...history }).find((pattern) => pattern.kind === kind);
}

it('reports nothing below five events', () => {
  const history = {
    events: buildDailyEvents([23, 23, 23, 23]),
    checkIns: buildCheckIns([9, 7, 4, 1], ['stress']),
  };
  expect(analyzePatterns(history)).toEqual([]);
});

it('finds a range of hours that spans midnight', () => {
  expect(findPattern('hours', { events: buildDailyEvents([22, 23, 0, 1, 2]) })).toMatchObject({
    isSignificant: true,
    bins: [22, 23, 0, 1, 2],
    count: 5,
  });
});

it('counts the events inside and outside the range', () => {
  const events = buildDailyEvents([22, 22, 22, 23, 23, 23, 23, 0, 0, 7, 10, 13, 15, 18]);
  expect(findPattern('hours', { events })).toMatchObject({ isSignificant: true, count: 9, totalCount: 14 });
});

it('finds weekdays that span the end of the week', () => {
  const events = [5, 6, 12, 13, 19, 20].map((dayIndex) => buildEvent(dayIndex, 12));
  expect(findPattern('weekdays', { events })).toMatchObject({ isSignificant: true, bins: [6, 0] });
});

it('does not single out a weekday after one night with five events', () => {
  const events = [19, 20, 21, 22, 23].map((hour) => buildEvent(4, hour));
  expect(findPattern('weekdays', { events })).toBeUndefined();
});

it('counts a check-in with a high urge level toward its weekday', () => {
  const levels = Array.from({ length: 35 }, (_, dayIndex) => (dayIndex % 7 === 3 ? 8 : 2));
  expect(findPattern('weekdays', { checkIns: buildCheckIns(levels) })).toMatchObject({ bins: [4], count: 5 });
});

it.each(['stress', 'Exams', '__proto__'])('finds the most frequent trigger %s', (trigger) => {
  const checkIns = [...buildCheckIns([3, 3, 3, 3, 3], [trigger]), ...buildCheckIns([3, 3], ['anger'])];
  expect(findPattern('triggers', { checkIns })).toMatchObject({
    isSignificant: true,
    trigger,
    count: 5,
    totalCount: 7,
  });
});

it.each([
  [[9, 7, 6, 4, 2], true],
  [[2, 3, 2, 2, 3, 7, 8, 7, 8, 8], true],
  [[5, 5, 5, 5, 5], false],
  [[2, 8, 3, 7, 2, 8], false],
])('judges the trend of urge levels %j as significant: %s', (levels, isSignificant) => {
  expect(findPattern('trend', { checkIns: buildCheckIns(levels) })).toMatchObject({ isSignificant });
});

it.each([
  [[23, 23, 0, 0, 1], '22:30'],
  [[0, 0, 1, 1, 1], '23:30'],
  [[9, 9, 9, 9, 9], '08:30'],
  [[1, 6, 11, 16, 21], '21:30'],
])('suggests a reminder for events at hours %j at %s', (hours, expectedTime) => {
  const patterns = analyzePatterns({ checkIns: [], events: buildDailyEvents(hours) });
  expect(suggestReminderTime(patterns)).toBe(expectedTime);
});

describe('uniformly random histories', () => {
  const HISTORY_COUNT = 500;

  function buildRandomHistory(seed: number, eventCount: number): RecentHistory {
    const getRandomIndex = (key: string, bound: number) =>
      createHash('sha256').update(`${seed}:${key}`).digest().readUInt32BE() % bound;
    const indexes = Array.from({ length: eventCount }, (_, index) => index);
    return {
      events: indexes.map((index) =>
        buildEvent(getRandomIndex(`day${index}`, PATTERN_WINDOW_DAYS), getRandomIndex(`hour${index}`, 24)),
      ),
      checkIns: indexes.map((index) => ({
        localDate: addLocalDays(MONDAY, index),
        urge: getRandomIndex(`urge${index}`, 11),
        triggers: PRESET_TRIGGERS.filter((trigger) => getRandomIndex(`${trigger}${index}`, 4) === 0),
      })),
    };
  }

  it.each([5, 8, 14, 28, 56])(
    'yield each kind of pattern under 5%% of the time with %d events',
    (eventCount) => {
      const significantKinds = Array.from({ length: HISTORY_COUNT }, (_, seed) =>
        buildRandomHistory(seed, eventCount),
      )
        .flatMap(analyzePatterns)
        .filter(({ isSignificant }) => isSignificant)
        .map(({ kind }) => kind);

      const rates = ['hours', 'weekdays', 'triggers', 'trend'].map(
        (kind) =>
          significantKinds.filter((significantKind) => significantKind === kind).length / HISTORY_COUNT,
      );
      expect(Math.max(...rates)).toBeLessThan(0.05);
    },
  );
});

import { PRESET_TRIGGERS } from '@/domain/journal/triggers';
import { getWeekday, type LocalDate } from '@/domain/local-date';

import type { RecentHistory, UrgeEvent } from './recent-history';
import {
  computeBinomialTail,
  computeMean,
  computeSum,
  computeTrendScore,
  type CyclicCluster,
  findCyclicCluster,
} from './statistics';

/** Eight whole weeks, so that each weekday occurs equally often. */
export const PATTERN_WINDOW_DAYS = 56;
export const MIN_EVENT_COUNT = 5;
export const MIN_HIGH_URGE_LEVEL = 7;

// Each search compares many candidates, so the limits are far below the false positive rate they give.
const MAX_HOURS_P_VALUE = 0.001;
const MAX_WEEKDAYS_P_VALUE = 0.005;
const MAX_TRIGGER_P_VALUE = 0.005;
const MIN_TREND_SCORE = 2.33;
const MIN_TREND_DIFFERENCE = 1;

const HOUR_RANGE_LENGTHS = [2, 3, 4, 5, 6];
const WEEKDAY_RANGE_LENGTHS = [1, 2];
const MAX_TREND_CHECK_IN_COUNT = 28;

export interface TriggerCount {
  trigger: string;
  count: number;
}

interface PatternBase {
  totalCount: number;
  /** False when chance would often produce the same result. */
  isSignificant: boolean;
}

export interface HoursPattern extends PatternBase, CyclicCluster {
  kind: 'hours';
  eventKind: UrgeEvent['kind'] | 'mixed';
  startHour: number;
}

export interface WeekdaysPattern extends PatternBase, CyclicCluster {
  kind: 'weekdays';
}

export interface TriggersPattern extends PatternBase, TriggerCount {
  kind: 'triggers';
  triggerCounts: TriggerCount[];
}

export interface TrendPattern extends PatternBase {
  kind: 'trend';
  dates: LocalDate[];
  earlierLevels: number[];
  laterLevels: number[];
}

export type Pattern = HoursPattern | WeekdaysPattern | TriggersPattern | TrendPattern;

function analyzeHours({ events }: RecentHistory): HoursPattern | null {
  const [firstEvent] = events;
  if (!firstEvent || events.length < MIN_EVENT_COUNT) return null;
  const hours = events.map(({ hour }) => hour);
  const cluster = findCyclicCluster(hours, 24, HOUR_RANGE_LENGTHS);
  return {
    ...cluster,
    kind: 'hours',
    eventKind: events.every(({ kind }) => kind === firstEvent.kind) ? firstEvent.kind : 'mixed',
    startHour: cluster.bins[0] ?? 0,
    totalCount: events.length,
    isSignificant: cluster.pValue <= MAX_HOURS_P_VALUE,
  };
}

/** Counts dates, not events, so that one difficult night cannot single out its weekday. */
function analyzeWeekdays({ events, checkIns }: RecentHistory): WeekdaysPattern | null {
  const highUrgeCheckIns = checkIns.filter(({ urge }) => urge >= MIN_HIGH_URGE_LEVEL);
  const dates = new Set([...events, ...highUrgeCheckIns].map(({ localDate }) => localDate));
  if (dates.size < MIN_EVENT_COUNT) return null;
  const cluster = findCyclicCluster([...dates].map(getWeekday), 7, WEEKDAY_RANGE_LENGTHS);
  return {
    ...cluster,
    kind: 'weekdays',
    totalCount: dates.size,
    isSignificant: cluster.pValue <= MAX_WEEKDAYS_P_VALUE,
  };
}

/** Most frequent first. */
export function countTriggers(checkIns: RecentHistory['checkIns']): TriggerCount[] {
  const countsByTrigger = new Map<string, number>();
  for (const trigger of checkIns.flatMap(({ triggers }) => [...new Set(triggers)])) {
    countsByTrigger.set(trigger, (countsByTrigger.get(trigger) ?? 0) + 1);
  }
  return [...countsByTrigger]
    .map(([trigger, count]) => ({ trigger, count }))
    .sort((left, right) => right.count - left.count);
}

function analyzeTriggers({ checkIns }: RecentHistory): TriggersPattern | null {
  const taggedCount = checkIns.filter(({ triggers }) => triggers.length > 0).length;
  const triggerCounts = countTriggers(checkIns);
  const [mostFrequent] = triggerCounts;
  if (!mostFrequent || taggedCount < MIN_EVENT_COUNT) return null;
  const optionCount = new Set([...PRESET_TRIGGERS, ...triggerCounts.map(({ trigger }) => trigger)]).size;
  const uniformProbability =
    computeSum(triggerCounts.map(({ count }) => count)) / (taggedCount * optionCount);
  return {
    ...mostFrequent,
    kind: 'triggers',
    triggerCounts,
    totalCount: checkIns.length,
    isSignificant:
      computeBinomialTail(mostFrequent.count, taggedCount, uniformProbability) <= MAX_TRIGGER_P_VALUE,
  };
}

function analyzeTrend(history: RecentHistory): TrendPattern | null {
  const checkIns = history.checkIns.slice(-MAX_TREND_CHECK_IN_COUNT);
  if (checkIns.length < MIN_EVENT_COUNT) return null;
  const levels = checkIns.map(({ urge }) => urge);
  const earlierLevels = levels.slice(0, Math.floor(levels.length / 2));
  const laterLevels = levels.slice(earlierLevels.length);
  return {
    kind: 'trend',
    dates: checkIns.map(({ localDate }) => localDate),
    earlierLevels,
    laterLevels,
    totalCount: levels.length,
    isSignificant:
      Math.abs(computeTrendScore(levels)) >= MIN_TREND_SCORE &&
      Math.abs(computeMean(laterLevels) - computeMean(earlierLevels)) >= MIN_TREND_DIFFERENCE,
  };
}

/** Lists significant patterns first, and omits each kind that has fewer than five events. */
export function analyzePatterns(history: RecentHistory): Pattern[] {
  return [analyzeHours(history), analyzeWeekdays(history), analyzeTriggers(history), analyzeTrend(history)]
    .filter((pattern) => pattern !== null)
    .sort((left, right) => Number(right.isSignificant) - Number(left.isSignificant));
}

import type { LocalTime } from '@/domain/local-date';

import type { HoursPattern, Pattern } from './patterns';

const DEFAULT_START_HOUR = 22;

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

/** Classifies the range by its midpoint. */
export function getDayPeriod({ startHour, bins }: HoursPattern): DayPeriod {
  const midpointHour = (startHour + bins.length / 2) % 24;
  if (midpointHour < 5 || midpointHour >= 22) return 'night';
  if (midpointHour < 12) return 'morning';
  return midpointHour < 17 ? 'afternoon' : 'evening';
}

/** Returns the time 30 minutes before the hardest hours, or before 22:00 when none are known. */
export function suggestReminderTime(patterns: readonly Pattern[]): LocalTime {
  const hoursPattern = patterns.find((pattern) => pattern.kind === 'hours');
  const startHour = hoursPattern?.isSignificant ? hoursPattern.startHour : DEFAULT_START_HOUR;
  return `${String((startHour + 23) % 24).padStart(2, '0')}:30`;
}

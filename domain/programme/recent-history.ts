import { addLocalDays, getInstantAt, getLocalDate, getLocalHour, type LocalDate } from '@/domain/local-date';
import { listRelapses } from '@/domain/streak-history';
import type { Streak } from '@/domain/streaks';
import type { CheckIn, SosSession } from '@/store/records/record-types';

/** Each list is ordered oldest first. */
export interface HistoryInput {
  checkIns: readonly CheckIn[];
  sosSessions: readonly SosSession[];
  streaks: readonly Streak[];
  today: LocalDate;
  /** Applies to records that carry no time zone of their own. */
  timeZone: string;
}

export interface UrgeEvent {
  kind: 'sos' | 'relapse';
  localDate: LocalDate;
  hour: number;
}

export interface RecentHistory {
  checkIns: readonly Pick<CheckIn, 'localDate' | 'urge' | 'triggers'>[];
  events: readonly UrgeEvent[];
}

/** Reduces the records to those of the `dayCount` dates that end today. */
export function getRecentHistory(input: HistoryInput, dayCount: number): RecentHistory {
  const firstDate = addLocalDays(input.today, 1 - dayCount);
  const startMs = getInstantAt(firstDate, '00:00', input.timeZone).getTime();

  function toEvents(kind: UrgeEvent['kind'], timestamp: string, timeZone: string): UrgeEvent[] {
    if (Date.parse(timestamp) < startMs) return [];
    const instant = new Date(timestamp);
    return [{ kind, localDate: getLocalDate(instant, timeZone), hour: getLocalHour(instant, timeZone) }];
  }

  return {
    checkIns: input.checkIns.filter(({ localDate }) => localDate >= firstDate),
    events: [
      ...input.sosSessions.flatMap(({ startedAt, tz }) => toEvents('sos', startedAt, tz ?? input.timeZone)),
      ...listRelapses(input.streaks).flatMap(({ occurredAt }) =>
        toEvents('relapse', occurredAt, input.timeZone),
      ),
    ],
  };
}

import { buildSosSession, buildStreak } from '@/testing/record-builders';

import { getRecentHistory, type HistoryInput } from './recent-history';

function listEvents(input: Partial<HistoryInput>) {
  const emptyInput = {
    checkIns: [],
    sosSessions: [],
    streaks: [],
    today: '2027-01-10',
    timeZone: 'Asia/Karachi',
  };
  return getRecentHistory({ ...emptyInput, ...input }, 7).events;
}

it('reads an SOS start in the time zone where it happened', () => {
  const session = buildSosSession({ startedAt: '2027-01-09T04:30:00Z', tz: 'America/Toronto' });
  expect(listEvents({ sosSessions: [session] })).toEqual([
    { kind: 'sos', localDate: '2027-01-08', hour: 23 },
  ]);
});

it('counts a relapse but not the start of the first streak', () => {
  const streaks = [
    buildStreak({ startAt: '2027-01-05T10:00:00Z' }),
    buildStreak({ startAt: '2027-01-08T20:00:00Z' }),
  ];
  expect(listEvents({ streaks })).toEqual([{ kind: 'relapse', localDate: '2027-01-09', hour: 1 }]);
});

it('starts the window at local midnight', () => {
  const sosSessions = ['2027-01-03T18:59:00Z', '2027-01-03T19:00:00Z'].map((startedAt) =>
    buildSosSession({ startedAt, tz: null }),
  );
  expect(listEvents({ sosSessions })).toEqual([{ kind: 'sos', localDate: '2027-01-04', hour: 0 }]);
});

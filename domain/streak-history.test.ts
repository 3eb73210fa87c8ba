import { millisecondsInDay } from 'date-fns/constants';

import { grantDueAwards } from './milestones';
import {
  applyRelapse,
  applyRelapseDeletion,
  applyStreakStart,
  type Relapse,
  type StreakHistory,
} from './streak-history';
import vectors from './streak-vectors.json';

type Step = { at: string } & (
  | ({ type: 'putRelapse' } & Relapse)
  | { type: 'deleteRelapse'; id: string }
  | { type: 'correctStart'; startAt: string }
  | { type: 'read' }
);

function grantAwardsAt(history: StreakHistory, at: string) {
  return { ...history, awards: grantDueAwards(history.streaks, history.awards, new Date(at)) };
}

function applyStep(history: StreakHistory, step: Step) {
  if (step.type === 'putRelapse') return applyRelapse(history, step);
  if (step.type === 'deleteRelapse') return applyRelapseDeletion(history, step.id);
  if (step.type === 'correctStart') return applyStreakStart(history, step.startAt);
  return grantAwardsAt(history, step.at);
}

it.each(vectors)('$name', ({ firstStartAt, steps, now, expectedStreaks }) => {
  const initialHistory: StreakHistory = {
    streaks: [{ id: 'first', startAt: firstStartAt, endAt: null, endNote: null }],
    awards: [],
  };
  const expectedAwards = expectedStreaks.flatMap(({ id, startAt, awardDays }) =>
    awardDays.map((days) => ({
      streakId: id,
      days,
      earnedAt: new Date(Date.parse(startAt) + days * millisecondsInDay).toISOString(),
    })),
  );

  const { streaks, awards } = grantAwardsAt((steps as Step[]).reduce(applyStep, initialHistory), now);

  expect(streaks).toEqual(
    expectedStreaks.map(({ id, startAt, endAt, endNote }) => ({ id, startAt, endAt, endNote })),
  );
  expect(new Set(awards)).toEqual(new Set(expectedAwards));
});

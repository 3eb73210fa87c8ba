import { findNextMilestone } from './milestones';

const START_AT = new Date('2026-01-01T00:00:00Z');

it('shows progress towards day 1 within the first day', () => {
  expect(findNextMilestone(START_AT, new Date('2026-01-01T06:00:00Z'))).toEqual({
    days: 1,
    remainingDays: 1,
    progress: 0.25,
  });
});

it('moves to the next milestone at the moment one is reached', () => {
  expect(findNextMilestone(START_AT, new Date('2026-01-08T00:00:00Z'))).toMatchObject({
    days: 30,
    remainingDays: 23,
  });
});

it('has no next milestone from day 365', () => {
  expect(findNextMilestone(START_AT, new Date('2027-01-01T00:00:00Z'))).toBeNull();
});

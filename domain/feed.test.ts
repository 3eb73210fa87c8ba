import { applyReaction, computeFeedDayRange } from './feed';

it.each([
  [1, { firstDay: 0, lastDay: 4 }],
  [20, { firstDay: 17, lastDay: 23 }],
])('spans three days on each side of day %i, never below 0', (streakDays, expected) => {
  expect(computeFeedDayRange(streakDays)).toEqual(expected);
});

it.each([
  ['with_you', { duaCount: 1, withYouCount: 1 }],
  ['dua', { duaCount: 2, withYouCount: 0 }],
  [null, { duaCount: 1, withYouCount: 0 }],
] as const)('counts the user once when their dua becomes %s', (ownReaction, expected) => {
  const post = { duaCount: 2, withYouCount: 0, ownReaction: 'dua' as const };

  expect(applyReaction(post, ownReaction)).toEqual({ ...expected, ownReaction });
});

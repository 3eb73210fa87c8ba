export const MAX_POST_LENGTH = 500;
const FEED_DAY_RADIUS = 3;

export const REACTION_COUNT_KEYS = { dua: 'duaCount', with_you: 'withYouCount' } as const;

type ReactionKind = keyof typeof REACTION_COUNT_KEYS;

interface Reactions {
  duaCount: number;
  withYouCount: number;
  ownReaction: ReactionKind | null;
}

export function computeFeedDayRange(streakDays: number): { firstDay: number; lastDay: number } {
  return { firstDay: Math.max(0, streakDays - FEED_DAY_RADIUS), lastDay: streakDays + FEED_DAY_RADIUS };
}

/** A user has one reaction per post, so `ownReaction` replaces the previous one. */
export function applyReaction<Post extends Reactions>(post: Post, ownReaction: ReactionKind | null): Post {
  const counts = { duaCount: post.duaCount, withYouCount: post.withYouCount };
  if (post.ownReaction) counts[REACTION_COUNT_KEYS[post.ownReaction]] -= 1;
  if (ownReaction) counts[REACTION_COUNT_KEYS[ownReaction]] += 1;
  return { ...post, ...counts, ownReaction };
}

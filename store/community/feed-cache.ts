import { communityApi } from '@/api/community.api';
import type { FeedPost, ReactionKind } from '@/api/endpoints.generated';
import { applyReaction } from '@/domain/feed';
import type { AppThunk } from '@/store/store-types';
import { createTaskQueue } from '@/store/task-queue';

import { callEndpoint } from '../call-endpoint';

// Quick taps must reach the server in the order that the screen showed them.
const reactionQueue = createTaskQueue();

function updateFeedPages(update: (posts: FeedPost[], pageIndex: number) => FeedPost[]): AppThunk {
  return (dispatch, getState) => {
    for (const streakDays of communityApi.util.selectCachedArgsForQuery(getState(), 'feed')) {
      dispatch(
        communityApi.util.updateQueryData('feed', streakDays, ({ pages }) => {
          pages.forEach((page, pageIndex) => {
            page.items = update(page.items, pageIndex);
          });
        }),
      );
    }
  };
}

export function insertFeedPost(post: FeedPost): AppThunk {
  return updateFeedPages((posts, pageIndex) => {
    const otherPosts = posts.filter(({ id }) => id !== post.id);
    return pageIndex === 0 ? [post, ...otherPosts] : otherPosts;
  });
}

export function removeFeedPosts(postIds: readonly string[]): AppThunk {
  return updateFeedPages((posts) => posts.filter(({ id }) => !postIds.includes(id)));
}

function setCachedReaction(postId: string, kind: ReactionKind | null): AppThunk {
  return updateFeedPages((posts) =>
    posts.map((post) => (post.id === postId ? applyReaction(post, kind) : post)),
  );
}

/** Updates the feed at once. If the request fails, restores the previous reaction and rejects. */
export function toggleReaction(
  { id: postId, ownReaction }: FeedPost,
  kind: ReactionKind,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { deleteReaction, putReaction } = communityApi.endpoints;
    const isRemoval = ownReaction === kind;
    dispatch(setCachedReaction(postId, isRemoval ? null : kind));
    try {
      await reactionQueue(() =>
        dispatch(
          isRemoval
            ? callEndpoint(deleteReaction, { postId })
            : callEndpoint(putReaction, { postId, reactionRequest: { kind } }),
        ),
      );
    } catch (error) {
      dispatch(setCachedReaction(postId, ownReaction));
      throw error;
    }
  };
}

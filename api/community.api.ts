import {
  type BlockPage,
  type FeedPage,
  generatedApi,
  type ModerationActionPage,
  type ModerationQueuePage,
} from './endpoints.generated';
import { type Cursor, infiniteQueryOptions } from './pagination';

/** One module, because a report, a block or a ban invalidates queries of all three features. */
export const communityApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: ['Feed', 'Blocks', 'Partnership', 'Moderation'],
    endpoints: {
      createPost: { invalidatesTags: (result) => (result ? ['Feed'] : []) },
      deletePost: { invalidatesTags: ['Feed'] },
      blockPostAuthor: { invalidatesTags: ['Feed', 'Blocks'] },
      deleteBlock: { invalidatesTags: ['Feed', 'Blocks', 'Partnership'] },
      updateCommunitySettings: { invalidatesTags: ['Feed'] },
      getPartnership: { providesTags: ['Partnership'] },
      requestPartnership: { invalidatesTags: ['Partnership'] },
      endPartnership: { invalidatesTags: ['Partnership'] },
      sendEncouragement: { invalidatesTags: ['Partnership'] },
      reportPartner: { invalidatesTags: ['Partnership'] },
      resolveReport: { invalidatesTags: ['Moderation', 'Feed'] },
      liftBan: { invalidatesTags: ['Moderation', 'Feed'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      // The argument is the viewer's streak day. The server derives its own; here it only keys the cache.
      feed: build.infiniteQuery<FeedPage, number, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: '/feed', params: { cursor: pageParam } }),
        providesTags: ['Feed'],
      }),
      blocks: build.infiniteQuery<BlockPage, void, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
        providesTags: ['Blocks'],
      }),
      moderationQueue: build.infiniteQuery<ModerationQueuePage, void, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: '/moderation/reports', params: { cursor: pageParam } }),
        providesTags: ['Moderation'],
        keepUnusedDataFor: 0,
      }),
      moderationRecords: build.infiniteQuery<ModerationActionPage, 'bans' | 'actions', Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: `/moderation/${queryArg}`,
          params: { cursor: pageParam },
        }),
        providesTags: ['Moderation'],
        keepUnusedDataFor: 0,
      }),
    }),
  });

import { type ChatMessagePage, generatedApi } from './endpoints.generated';

const HISTORY_PAGE_SIZE = 30;

export const companionApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    getChatHistory: build.infiniteQuery<ChatMessagePage, void, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      query: ({ pageParam }) => ({
        url: '/chat/messages',
        params: { cursor: pageParam, limit: HISTORY_PAGE_SIZE },
      }),
    }),
  }),
});

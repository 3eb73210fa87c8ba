import { type ChatMessagePage, generatedApi } from './endpoints.generated';
import { type Cursor, infiniteQueryOptions } from './pagination';

const HISTORY_PAGE_SIZE = 30;

export const companionApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    getChatHistory: build.infiniteQuery<ChatMessagePage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({
        url: '/chat/messages',
        params: { cursor: pageParam, limit: HISTORY_PAGE_SIZE },
      }),
    }),
  }),
});

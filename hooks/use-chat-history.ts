import { useCallback, useMemo, useState } from 'react';

import { companionApi } from '@/api/companion.api';
import { type ChatMessage, mergeMessages } from '@/domain/chat-messages';
import { clearChatHistory } from '@/store/companion/clear-chat-history';

import { useAppDispatch } from './use-store';

export interface ChatHistory {
  /** The messages that the server is known to have, oldest first. */
  messages: ChatMessage[];
  isLoaded: boolean;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  error: unknown;
  /** Shows messages from a socket event until a later refresh returns them. */
  addMessages: (messages: ChatMessage[]) => void;
  refresh: () => Promise<void>;
  loadOlder: () => void;
  clear: () => Promise<void>;
}

export function useChatHistory(): ChatHistory {
  const dispatch = useAppDispatch();
  const query = companionApi.useGetChatHistoryInfiniteQuery();
  const [receivedMessages, setReceivedMessages] = useState<ChatMessage[]>([]);

  const messages = useMemo(() => {
    const fetchedMessages = query.data?.pages.flatMap((page) => page.items).reverse() ?? [];
    return mergeMessages(fetchedMessages, receivedMessages);
  }, [query.data, receivedMessages]);

  const addMessages = useCallback((newMessages: ChatMessage[]) => {
    setReceivedMessages((current) => [...current, ...newMessages]);
  }, []);

  async function refresh(): Promise<void> {
    // A request that is already running may predate the received messages.
    const supersededMessages = query.isFetching ? [] : receivedMessages;
    const { isSuccess } = await query.refetch();
    if (isSuccess && supersededMessages.length > 0) {
      setReceivedMessages((current) => current.filter((message) => !supersededMessages.includes(message)));
    }
  }

  function loadOlder(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  async function clear(): Promise<void> {
    await dispatch(clearChatHistory());
    setReceivedMessages([]);
  }

  return {
    messages,
    isLoaded: query.data !== undefined,
    hasOlder: query.hasNextPage,
    isLoadingOlder: query.isFetchingNextPage,
    error: query.isFetching ? undefined : query.error,
    addMessages,
    refresh,
    loadOlder,
    clear,
  };
}

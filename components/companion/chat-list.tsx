import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { buildChatRows, type ChatRow } from '@/domain/chat-rows';
import type { Chat } from '@/hooks/use-chat';
import { useChatScroll } from '@/hooks/use-chat-scroll';

import { ChatCell } from './chat-cell';
import { ChatMessageRow } from './chat-message-row';
import { OlderMessagesStatus } from './older-messages-status';

const CONTENT_POSITION = { startRenderingFromBottom: true };

export function ChatList({ chat }: { chat: Chat }): ReactElement {
  const rows = useMemo(() => buildChatRows(chat.messages), [chat.messages]);
  const scrollProps = useChatScroll(rows);

  return (
    <FlashList
      {...scrollProps}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item }) => (
        <ChatMessageRow message={item.message} hasTimestamp={item.hasTimestamp} onRetry={chat.retryMessage} />
      )}
      CellRendererComponent={ChatCell}
      ListHeaderComponent={<OlderMessagesStatus history={chat.history} />}
      maintainVisibleContentPosition={CONTENT_POSITION}
      onStartReached={chat.history.loadOlder}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function getRowKey(row: ChatRow): string {
  return row.key;
}

function getRowType({ message }: ChatRow): string {
  return message.isCrisisGuidance ? 'guidance' : message.role;
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { buildChatRows, type ChatRow, findCurrentGuidanceIndex } from '@/domain/chat-rows';
import type { Chat } from '@/hooks/use-chat';

import { ChatMessageRow } from './chat-message-row';
import { OlderMessagesStatus } from './older-messages-status';

const FOLLOWING_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
const FIXED_POSITION = { startRenderingFromBottom: true };

export function ChatList({ chat }: { chat: Chat }): ReactElement {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const rows = useMemo(() => buildChatRows(chat.messages), [chat.messages]);
  const guidanceIndex = findCurrentGuidanceIndex(rows);
  const hasGuidance = guidanceIndex >= 0;
  const lastRow = rows.at(-1);

  // The reply that follows crisis guidance must not push the call button off the screen.
  const revealLatestExchange = useEffectEvent(() => {
    if (!hasGuidance) listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index: guidanceIndex });
  });
  useEffect(() => revealLatestExchange(), [hasGuidance, lastRow?.key, lastRow?.message.status]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item }) => (
        <ChatMessageRow message={item.message} hasTimestamp={item.hasTimestamp} onRetry={chat.retryMessage} />
      )}
      ListHeaderComponent={<OlderMessagesStatus history={chat.history} />}
      maintainVisibleContentPosition={hasGuidance ? FIXED_POSITION : FOLLOWING_POSITION}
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

import { type ChatMessage, createPendingReply, getMessageKey, mergeMessages } from './chat-messages';

const TIMESTAMP_GAP_MS = 30 * 60_000;

export interface ChatRow {
  key: string;
  message: ChatMessage;
  hasTimestamp: boolean;
}

/** Adds a row for each awaited reply, and a timestamp after each pause in the conversation. */
export function buildChatRows(messages: ChatMessage[]): ChatRow[] {
  const latestTime = messages.at(-1)?.createdAt ?? '';
  const pendingReplies = messages
    .filter(({ role, status }) => role === 'user' && status === 'pending')
    .map((message) => createPendingReply({ ...message, createdAt: latestTime }));

  return mergeMessages(messages, pendingReplies).map((message, index, allMessages) => {
    const previousMessage = allMessages[index - 1];
    const gapMs = previousMessage
      ? Date.parse(message.createdAt) - Date.parse(previousMessage.createdAt)
      : Infinity;
    return { key: getMessageKey(message), message, hasTimestamp: gapMs >= TIMESTAMP_GAP_MS };
  });
}

/** Returns the index of the crisis guidance that follows the user's latest message, or -1. */
export function findCurrentGuidanceIndex(rows: ChatRow[]): number {
  const index = rows.findLastIndex(({ message }) => message.role === 'user' || message.isCrisisGuidance);
  return rows[index]?.message.isCrisisGuidance ? index : -1;
}

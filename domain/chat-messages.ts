export const MAX_CHAT_MESSAGE_LENGTH = 2000;

/** A message only moves forward through these, except when its reply fails. */
const STATUS_ORDER = ['failed', 'pending', 'complete'] as const;
const SOURCE_MARKER = /\[\[source:([a-z0-9-]+)\]\][.,]?/;

export interface ChatMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  status: (typeof STATUS_ORDER)[number];
  isCrisisGuidance: boolean;
  replyToId: string | null;
  createdAt: string;
}

export type OutgoingMessage = Pick<ChatMessage, 'id' | 'text' | 'createdAt'>;

export type ReplyPart = { kind: 'text'; text: string } | { kind: 'source'; sourceId: string };

/** A reply is keyed by the message that it answers, because its own id is unknown while it streams. */
export function getMessageKey({ id, replyToId, isCrisisGuidance }: ChatMessage): string {
  if (replyToId === null) return id;
  return `${replyToId}:${isCrisisGuidance ? 'guidance' : 'reply'}`;
}

export function createUserMessage(message: OutgoingMessage, status: ChatMessage['status']): ChatMessage {
  return { ...message, status, role: 'user', isCrisisGuidance: false, replyToId: null };
}

/** Stands for a reply, or for crisis guidance, until the server sends the stored message. */
export function createPendingReply(
  { id, createdAt }: OutgoingMessage,
  isCrisisGuidance = false,
): ChatMessage {
  const replyTime = new Date(Date.parse(createdAt) + 1).toISOString();
  return {
    id,
    createdAt: replyTime,
    isCrisisGuidance,
    role: 'assistant',
    text: '',
    status: 'pending',
    replyToId: id,
  };
}

/** Returns each message once, in its most advanced status, oldest first. Ties keep the earlier argument. */
export function mergeMessages(...messageLists: ChatMessage[][]): ChatMessage[] {
  const messagesByKey = new Map<string, ChatMessage>();
  for (const message of messageLists.flat()) {
    const knownMessage = messagesByKey.get(getMessageKey(message));
    if (!knownMessage || STATUS_ORDER.indexOf(message.status) > STATUS_ORDER.indexOf(knownMessage.status)) {
      messagesByKey.set(getMessageKey(message), message);
    }
  }
  return [...messagesByKey.values()].sort(
    (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
  );
}

/** Dates a new message after the latest one, even when the device's clock is behind the server's. */
export function getNextMessageTime(messages: ChatMessage[], now: Date): string {
  const latestMessage = messages.at(-1);
  return new Date(
    Math.max(now.getTime(), latestMessage ? Date.parse(latestMessage.createdAt) + 1 : 0),
  ).toISOString();
}

export function splitReply(text: string): ReplyPart[] {
  return text.split(SOURCE_MARKER).flatMap((part, index): ReplyPart[] => {
    if (index % 2 === 1) return [{ kind: 'source', sourceId: part }];
    return part.trim() ? [{ kind: 'text', text: part.trim() }] : [];
  });
}

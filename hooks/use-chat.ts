import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useMemo } from 'react';

import {
  type ChatMessage,
  createPendingReply,
  createUserMessage,
  getNextMessageTime,
  mergeMessages,
  type OutgoingMessage,
} from '@/domain/chat-messages';
import {
  addUnconfirmedMessage,
  removeUnconfirmedMessages,
  restoreDraft,
  unconfirmedMessages,
} from '@/store/companion/chat-storage';

import { type ChatHistory, useChatHistory } from './use-chat-history';
import { useChatRefresh } from './use-chat-refresh';
import { useDeviceValue } from './use-device-value';
import { useFeatureAccess } from './use-feature-access';
import { usePendingMessageIds } from './use-pending-message-ids';
import { useSocket } from './use-socket';
import { useSocketEvent } from './use-socket-event';
import { useAppDispatch } from './use-store';

export interface Chat {
  /** The history and the unconfirmed messages, oldest first. */
  messages: ChatMessage[];
  history: ChatHistory;
  sendMessage: (text: string) => void;
  retryMessage: (message: OutgoingMessage) => void;
}

export function useChat(): Chat {
  const dispatch = useAppDispatch();
  const socket = useSocket();
  const history = useChatHistory();
  const { openPaywall } = useFeatureAccess('unlimitedChat');
  const [outgoingMessages] = useDeviceValue(unconfirmedMessages);
  const [pendingIds, addPendingId] = usePendingMessageIds();

  const messages = useMemo(() => {
    const sentMessages = [
      ...history.messages.filter(({ status }) => status === 'failed'),
      ...outgoingMessages,
    ];
    return mergeMessages(
      history.messages,
      sentMessages.map((message) =>
        createUserMessage(message, pendingIds.includes(message.id) ? 'pending' : 'failed'),
      ),
    );
  }, [history.messages, outgoingMessages, pendingIds]);

  useChatRefresh(
    history.refresh,
    messages.some(({ status }) => status === 'pending'),
  );

  useEffect(() => {
    const storedMessages = history.messages.filter(({ role }) => role === 'user');
    dispatch(removeUnconfirmedMessages(storedMessages.map(({ id }) => id)));
  }, [dispatch, history.messages]);

  useSocketEvent('chat:delta', ({ replyToId, isCrisisGuidance }) => {
    const message = isCrisisGuidance && messages.find(({ id }) => id === replyToId);
    if (message) history.addMessages([createPendingReply(message, true)]);
  });
  useSocketEvent('chat:done', (payload) => history.addMessages(payload.messages));
  useSocketEvent('chat:error', () => void history.refresh());
  useSocketEvent('chat:limit', ({ replyToId }) => {
    const message = outgoingMessages.find(({ id }) => id === replyToId);
    if (message) {
      dispatch(restoreDraft(message.text));
      dispatch(removeUnconfirmedMessages([message.id]));
    }
    openPaywall();
  });

  const emitMessage = useCallback(
    ({ id, text }: OutgoingMessage) => {
      addPendingId(id);
      socket.emit('chat:send', { id, text });
    },
    [addPendingId, socket],
  );

  function sendMessage(text: string): void {
    const message = { id: randomUUID(), text, createdAt: getNextMessageTime(messages, new Date()) };
    dispatch(addUnconfirmedMessage(message));
    emitMessage(message);
  }

  return { messages, history, sendMessage, retryMessage: emitMessage };
}

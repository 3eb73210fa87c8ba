import { z } from 'zod';

import type { OutgoingMessage } from '@/domain/chat-messages';

import { defineDeviceValue, selectDeviceValue, setDeviceValue } from '../device-value';
import type { AppThunk } from '../store-types';

export const chatDraft = defineDeviceValue({
  key: 'chatDraft',
  scope: 'user',
  schema: z.string(),
  defaultValue: '',
});

/** Sent messages that the server is not known to have. They survive a restart, so no typed text is lost. */
export const unconfirmedMessages = defineDeviceValue({
  key: 'unconfirmedChatMessages',
  scope: 'user',
  schema: z.array(z.object({ id: z.string(), text: z.string(), createdAt: z.string() })),
  defaultValue: [],
});

export function addUnconfirmedMessage(message: OutgoingMessage): AppThunk {
  return (dispatch, getState) => {
    const messages = selectDeviceValue(getState(), unconfirmedMessages);
    void dispatch(setDeviceValue(unconfirmedMessages, [...messages, message]));
  };
}

export function removeUnconfirmedMessages(messageIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const messages = selectDeviceValue(getState(), unconfirmedMessages);
    const remainingMessages = messages.filter(({ id }) => !messageIds.includes(id));
    if (remainingMessages.length < messages.length) {
      void dispatch(setDeviceValue(unconfirmedMessages, remainingMessages));
    }
  };
}

/** Puts `text` back in front of whatever has been typed since it was sent. */
export function restoreDraft(text: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDeviceValue(getState(), chatDraft);
    void dispatch(setDeviceValue(chatDraft, draft ? `${text}\n${draft}` : text));
  };
}

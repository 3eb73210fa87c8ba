import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ChatMessageRecord, ChatSend } from '@/api/endpoints.generated';
import { CompanionScreen } from '@/app/companion/companion.screen';

import { type TestStoreOptions, waitForQueuedTasks } from './create-test-store';
import { renderComponent } from './render-component';
import { waitForListLoad } from './wait-for-list-load';

export function buildChatMessage(overrides: Partial<ChatMessageRecord> = {}): ChatMessageRecord {
  return {
    id: 'message-1',
    role: 'user',
    text: 'Salam',
    citations: [],
    isCrisisGuidance: false,
    replyToId: null,
    status: 'complete',
    createdAt: '2027-01-05T01:52:00Z',
    ...overrides,
  };
}

/** Returns a message and its reply, oldest first. */
export function buildExchange(message: Partial<ChatMessageRecord>, replyText: string) {
  const { id, createdAt } = buildChatMessage(message);
  const reply = {
    id: `reply-to-${id}`,
    role: 'assistant',
    text: replyText,
    replyToId: id,
    createdAt,
  } as const;
  return [buildChatMessage(message), buildChatMessage(reply)];
}

/** Renders the Companion tab over `server`, whose fields the test can change. */
export async function renderChat(messages: ChatMessageRecord[] = [], options: TestStoreOptions = {}) {
  const server = { messages, remainingCount: 8 };
  const result = await renderComponent(<CompanionScreen />, {
    ...options,
    handlers: {
      'GET /chat/messages': () => ({ items: server.messages.toReversed(), nextCursor: null }),
      'GET /chat/usage': () => ({
        dailyLimit: 10,
        remainingCount: server.remainingCount,
        resetsAt: '2999-01-01T00:00:00Z',
      }),
      ...options.handlers,
    },
  });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  await waitForListLoad();

  // A storage write that outlives its test would be unreadable with the next test's key.
  async function runAndPersist(action: () => void) {
    await act(async () => {
      action();
      await waitForQueuedTasks(result.store);
    });
    await waitForListLoad();
  }

  const listSentMessages = () =>
    result.socket.emitted.map(({ payload }) => payload as ChatSend & { id: string });
  const pressButton = (name: string) =>
    runAndPersist(() => fireEvent.press(screen.getByRole('button', { name })));
  return {
    ...result,
    pressButton,
    server,
    listSentMessages,
    receiveEvent: (event: string, payload?: object) =>
      runAndPersist(() => result.socket.receive(event, payload)),
    /** Resolves to the id of the message. */
    async sendMessage(text: string) {
      fireEvent.changeText(screen.getByLabelText(/^Message Rafiq/), text);
      await pressButton('Send');
      return listSentMessages().at(-1)?.id;
    },
  };
}

import { fireEvent, screen } from '@testing-library/react-native';

import * as chatBubbleModule from '@/components/companion/chat-bubble';
import * as chatListModule from '@/components/companion/chat-list';
import { buildExchange, renderChat } from '@/testing/render-chat';

async function renderConversation() {
  const renderBubble = jest.spyOn(chatBubbleModule, 'ChatBubble');
  const renderList = jest.spyOn(chatListModule, 'ChatList');
  const chat = await renderChat([
    ...buildExchange({ id: 'first' }, 'One.'),
    ...buildExchange({ id: 'second' }, 'Two.'),
  ]);
  const replyToId = await chat.sendMessage('Salam');
  renderBubble.mockClear();
  renderList.mockClear();
  const countRenders = () => ({
    list: renderList.mock.calls.length,
    bubbles: renderBubble.mock.calls.length,
  });
  return { ...chat, replyToId, countRenders };
}

it('re-renders only its own message for a delta', async () => {
  const { receiveEvent, replyToId, countRenders } = await renderConversation();

  await receiveEvent('chat:delta', { replyToId, text: 'Three.' });

  expect(countRenders()).toEqual({ list: 0, bubbles: 1 });
});

it('re-renders no message for a keystroke', async () => {
  const { countRenders } = await renderConversation();

  fireEvent.changeText(screen.getByLabelText('Message Rafiq'), 'a');

  expect(countRenders()).toEqual({ list: 0, bubbles: 0 });
});

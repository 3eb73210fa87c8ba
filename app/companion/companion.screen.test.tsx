import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { networkConnectionChanged } from '@/store/connection.slice';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { FakeErrorResponse } from '@/testing/fake-api';
import { grantPremium } from '@/testing/grant-premium';
import { buildChatMessage, buildExchange, renderChat } from '@/testing/render-chat';

const CITED_EXCHANGE = buildExchange({ text: 'I slipped again' }, 'Come back.\n\n[[source:quran-4-110]]');

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

it('names the persona after the user’s sex', async () => {
  await renderChat([], { profile: { sex: 'woman' } });

  expect(screen.getByRole('heading', { name: 'Rafiqa' })).toBeOnTheScreen();
});

it('gives every control a role and a label', async () => {
  await renderChat(CITED_EXCHANGE);

  expectAccessibleControls();
});

it('shows the stored text in place of a marker, with a chip that opens the source', async () => {
  const { onNavigate } = await renderChat(CITED_EXCHANGE);

  fireEvent.press(getButton(/4:110/));

  expect(screen.getByText(/whoever does a wrong/)).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('Source', { sourceId: 'quran-4-110' });
});

it('asks for an update when a reply cites a source that this version lacks', async () => {
  await renderChat(buildExchange({}, 'This may help. [[source:added-later]]'));

  expect(screen.getByText('Update Awwab to read this passage.')).toBeOnTheScreen();
});

it('sends a starter prompt with one tap', async () => {
  const { pressButton, listSentMessages } = await renderChat();

  await pressButton('I have an urge');

  expect(await screen.findByLabelText('Rafiq is typing')).toBeOnTheScreen();
  expect(listSentMessages()).toMatchObject([{ text: 'I have an urge' }]);
});

it('replaces the typing indicator with the deltas received so far', async () => {
  const { sendMessage, receiveEvent } = await renderChat();
  const replyToId = await sendMessage('Salam');

  await receiveEvent('chat:delta', { replyToId, text: 'Wa alaykum ' });
  await receiveEvent('chat:delta', { replyToId, text: 'assalam.' });

  expect(screen.getByText('Wa alaykum assalam.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Rafiq is typing')).toBeNull();
});

it('updates the messages left after a reply', async () => {
  const { sendMessage, receiveEvent, server } = await renderChat();
  const id = await sendMessage('Salam');

  server.remainingCount = 7;
  await receiveEvent('chat:done', { replyToId: id, messages: buildExchange({ id }, 'Welcome.') });

  expect(await screen.findByText('7 of 10 free messages left today')).toBeOnTheScreen();
});

it('shows no counter to a premium user', async () => {
  const { store } = await renderChat();

  await grantPremium(store);

  expect(screen.queryByText(/free messages/)).toBeNull();
});

it.each([
  ['blank', ' \n'],
  ['over 2,000 characters', 'a'.repeat(2001)],
])('keeps a draft that is %s and does not send it', async (_description, text) => {
  const { sendMessage, listSentMessages } = await renderChat();

  await sendMessage(text);

  expect(listSentMessages()).toEqual([]);
  expect(screen.getByLabelText('Message Rafiq')).toHaveProp('value', text);
});

it('opens the paywall at the limit and returns the message to the draft', async () => {
  const { sendMessage, receiveEvent, onNavigate } = await renderChat();

  await receiveEvent('chat:limit', { replyToId: await sendMessage('One more') });

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'unlimitedChat' });
  expect(screen.getByLabelText('Message Rafiq')).toHaveDisplayValue('One more');
});

it('shows the call button before the model has answered', async () => {
  const { sendMessage, receiveEvent } = await renderChat([], { profile: { countryCode: 'GB' } });
  const replyToId = await sendMessage('I want to end my life');

  await receiveEvent('chat:delta', { replyToId, text: 'Your life matters.', isCrisisGuidance: true });

  expect(getButton('Call 999')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rafiq is typing')).toBeOnTheScreen();
});

it('retries a failed message under the same id', async () => {
  const { sendMessage, receiveEvent, listSentMessages, server } = await renderChat();
  const id = await sendMessage('Are you there?');
  server.messages = [buildChatMessage({ id, text: 'Are you there?', status: 'failed' })];
  await receiveEvent('chat:error', { replyToId: id, code: 'reply_failed' });

  fireEvent.press(getButton('Try again'));

  expect(await screen.findByLabelText('Rafiq is typing')).toBeOnTheScreen();
  expect(listSentMessages().map((message) => message.id)).toEqual([id, id]);
  expect(screen.getAllByText('Are you there?')).toHaveLength(1);
});

it('shows a reply that was stored while the socket was down', async () => {
  const { sendMessage, receiveEvent, server } = await renderChat();
  const id = await sendMessage('Salam');
  await receiveEvent('disconnect');

  server.messages = buildExchange({ id }, 'Still here.');
  await receiveEvent('connect');

  expect(await screen.findByText('Still here.')).toBeOnTheScreen();
  expect(screen.queryByText('No reply came.')).toBeNull();
});

it('offers SOS and crisis help offline, and sends nothing', async () => {
  const { store, sendMessage, listSentMessages, onNavigate } = await renderChat(CITED_EXCHANGE);
  act(() => void store.dispatch(networkConnectionChanged(false)));

  await sendMessage('Salam');
  fireEvent.press(getButton('Start SOS'));
  fireEvent.press(screen.getByRole('link', { name: 'Crisis help' }));

  expect(listSentMessages()).toEqual([]);
  expect(onNavigate.mock.calls).toEqual([
    ['Sos', undefined],
    ['CrisisHelp', undefined],
  ]);
});

it('loads the history on retry after an error', async () => {
  const handlers = { 'GET /chat/messages': () => new FakeErrorResponse(500, 'internal_error') };
  const { api } = await renderChat([], { handlers });

  api.on('GET /chat/messages', () => ({ items: [buildChatMessage({ text: 'Earlier' })], nextCursor: null }));
  fireEvent.press(getButton('Try again'));

  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
});

it('clears the history after confirmation', async () => {
  const { pressButton } = await renderChat(CITED_EXCHANGE, {
    handlers: { 'DELETE /chat/messages': () => null },
  });

  await pressButton('Clear history');
  await pressButton('Delete all messages');

  await waitFor(() => expect(screen.queryByText('I slipped again')).toBeNull());
});

it('keeps the history and says so when clearing fails', async () => {
  const { pressButton } = await renderChat(CITED_EXCHANGE, {
    handlers: { 'DELETE /chat/messages': () => new FakeErrorResponse(500, 'internal_error') },
  });

  await pressButton('Clear history');
  await pressButton('Delete all messages');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('I slipped again', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('polls for a reply that was pending when the chat opened', async () => {
  const { server } = await renderChat([buildChatMessage({ status: 'pending' })]);
  expect(screen.getByLabelText('Rafiq is typing')).toBeOnTheScreen();

  server.messages = buildExchange({}, 'Still here.');

  expect(await screen.findByText('Still here.', {}, { timeout: 15_000 })).toBeOnTheScreen();
});

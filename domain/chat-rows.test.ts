import {
  type ChatMessage,
  createPendingReply,
  createUserMessage,
  getNextMessageTime,
  mergeMessages,
  splitReply,
} from './chat-messages';
import { buildChatRows, findCurrentGuidanceIndex } from './chat-rows';

function buildMessage(id: string, time: string, status: ChatMessage['status'] = 'complete') {
  return createUserMessage({ id, text: id, createdAt: `2027-01-05T${time}:00.000Z` }, status);
}

it('keeps a message complete when a stale copy is still pending', () => {
  const messages = mergeMessages([buildMessage('a', '01:00', 'pending')], [buildMessage('a', '01:00')]);

  expect(messages).toMatchObject([{ id: 'a', status: 'complete' }]);
});

it('gives a new message the latest timestamp when the device clock is behind', () => {
  const time = getNextMessageTime([buildMessage('a', '01:00')], new Date('2027-01-04T00:00:00Z'));

  expect(time).toBe('2027-01-05T01:00:00.001Z');
});

it('splits a reply at its markers', () => {
  expect(splitReply('Read this: [[source:quran-39-53]] Then rest.')).toEqual([
    { kind: 'text', text: 'Read this:' },
    { kind: 'source', sourceId: 'quran-39-53' },
    { kind: 'text', text: 'Then rest.' },
  ]);
});

it('drops the full stop after a marker', () => {
  expect(splitReply('[[source:quran-39-53]]. Then rest.')).toEqual([
    { kind: 'source', sourceId: 'quran-39-53' },
    { kind: 'text', text: 'Then rest.' },
  ]);
});

it('puts the pending reply after the crisis guidance', () => {
  const message = buildMessage('a', '01:00', 'pending');

  const rows = buildChatRows([message, createPendingReply(message, true)]);

  expect(rows.map(({ key }) => key)).toEqual(['a', 'a:guidance', 'a:reply']);
});

it('puts the pending reply to an older, retried message last', () => {
  const rows = buildChatRows([buildMessage('a', '01:00', 'pending'), buildMessage('b', '01:05')]);

  expect(rows.map(({ key }) => key)).toEqual(['a', 'b', 'a:reply']);
});

it('shows a timestamp at the start and after a pause of 30 minutes', () => {
  const rows = buildChatRows([
    buildMessage('a', '01:00'),
    buildMessage('b', '01:29'),
    buildMessage('c', '01:59'),
  ]);

  expect(rows.map(({ hasTimestamp }) => hasTimestamp)).toEqual([true, false, true]);
});

it('treats guidance as current only until the next message', () => {
  const message = buildMessage('a', '01:00');
  const exchange = [message, createPendingReply(message, true)];

  expect(findCurrentGuidanceIndex(buildChatRows(exchange))).toBe(1);
  expect(findCurrentGuidanceIndex(buildChatRows([...exchange, buildMessage('b', '01:05')]))).toBe(-1);
});

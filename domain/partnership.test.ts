import { countRemainingRequestDays, hasUnansweredSupportRequest } from './partnership';

const NOW = new Date('2027-01-10T12:00:00Z');
const REQUEST = { presetKey: 'support_request', isOwn: false, at: '2027-01-10T11:00:00Z' };
const ENCOURAGEMENT = { ...REQUEST, presetKey: 'keep_going' };

it.each([
  ['2027-01-17T12:00:30Z', 7],
  ['2027-01-10T12:05:00Z', 1],
])('shows a request that expires at %s as %i more days', (expiresAt, expected) => {
  expect(countRemainingRequestDays(new Date(expiresAt), NOW)).toBe(expected);
});

it.each([
  ['it is the latest message', [REQUEST], true],
  ['the partner sent something after it', [ENCOURAGEMENT, REQUEST], true],
  ['the user replied', [{ ...ENCOURAGEMENT, isOwn: true }, REQUEST], false],
  ['the user sent it', [{ ...REQUEST, isOwn: true }], false],
  ['it is a day old', [{ ...REQUEST, at: '2027-01-09T12:00:00Z' }], false],
])('decides whether a support request needs an answer when %s', (_name, encouragements, expected) => {
  expect(hasUnansweredSupportRequest(encouragements, NOW)).toBe(expected);
});

import { buildCheckIn } from '@/testing/record-builders';

import { clampToLocalDate } from './check-in';
import { type CheckInDraft, getInitialFormState } from './check-in-draft';

const MIDNIGHT = new Date('2027-01-09T00:00:00Z');
const MORNING = new Date('2027-01-09T08:00:00Z');

function buildDraft(journal: string, previousJournal = ''): CheckInDraft {
  const values = { mood: 2, urge: 7, triggers: ['stress'], prayers: 4, journal };
  return { localDate: '2027-01-08', editedAt: '2027-01-08T23:58:00Z', previousJournal, values };
}

it('keeps every answer when midnight passes during editing', () => {
  const draft = buildDraft('A long day');
  expect(getInitialFormState('2027-01-09', null, draft, MIDNIGHT)).toMatchObject({
    values: draft.values,
    draftOrigin: 'otherDate',
  });
});

it('keeps only the text of a draft from the night before', () => {
  const { values } = getInitialFormState('2027-01-09', null, buildDraft('A long day'), MORNING);
  expect(values).toEqual({ mood: null, urge: 0, triggers: [], prayers: null, journal: 'A long day' });
});

it('does not repeat text that was already saved under the earlier date', () => {
  const draft = buildDraft('Saved. Not saved.', 'Saved.');
  expect(getInitialFormState('2027-01-09', null, draft, MORNING).values.journal).toBe('Not saved.');
});

it('reports nothing as carried over when an old draft has no unsaved text', () => {
  expect(
    getInitialFormState('2027-01-09', null, buildDraft('Saved.', 'Saved.'), MORNING).draftOrigin,
  ).toBeNull();
});

it('appends carried text to the check-in that the new date already has', () => {
  const storedCheckIn = buildCheckIn('2027-01-07', { mood: 5, journal: 'Before the flight' });
  const { values } = getInitialFormState('2027-01-07', storedCheckIn, buildDraft('On board'), MIDNIGHT);
  expect(values).toMatchObject({ mood: 5, journal: 'Before the flight\n\nOn board' });
});

it('keeps the text that a draft began from, so that the server merges another device’s edit', () => {
  const storedCheckIn = buildCheckIn('2027-01-08', { journal: 'From the tablet' });
  expect(getInitialFormState('2027-01-08', storedCheckIn, buildDraft('Mine'), MIDNIGHT).previousJournal).toBe(
    '',
  );
});

it.each([
  ['Asia/Karachi', '2027-01-08', '2027-01-08T19:00:00.020Z', '2027-01-08T18:59:59.999Z'],
  ['Europe/Oslo', '2027-03-28', '2027-03-28T22:00:00.020Z', '2027-03-28T21:59:59.999Z'],
  ['America/Detroit', '2027-01-08', '2027-01-09T04:50:00.000Z', '2027-01-09T04:50:00.000Z'],
])('dates an edit within its local date in %s', (timeZone, localDate, instant, expected) => {
  expect(clampToLocalDate(new Date(instant), localDate, timeZone).toISOString()).toBe(expected);
});

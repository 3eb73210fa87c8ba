import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { LocalDate } from '@/domain/local-date';
import type { CheckIn } from '@/store/records/record-types';

export const checkInDraftSchema = z.object({
  localDate: z.string(),
  editedAt: z.string(),
  /** The stored text that editing began from. */
  previousJournal: z.string(),
  values: z.object({
    mood: z.number().nullable(),
    urge: z.number(),
    triggers: z.array(z.string()),
    prayers: z.union([z.number(), z.literal('excused')]).nullable(),
    journal: z.string(),
  }),
});

export type CheckInDraft = z.infer<typeof checkInDraftSchema>;
export type CheckInValues = CheckInDraft['values'];

export type DraftOrigin = 'sameDate' | 'otherDate';

interface InitialFormState extends Pick<CheckInDraft, 'values' | 'previousJournal'> {
  /** Null when `values` includes nothing from a draft. */
  draftOrigin: DraftOrigin | null;
}

const EMPTY_VALUES: CheckInValues = { mood: null, urge: 0, triggers: [], prayers: null, journal: '' };

function convertToValues({
  mood,
  urge,
  triggers,
  prayersKept,
  prayersExcused,
  journal,
}: CheckIn): CheckInValues {
  return { mood, urge, triggers, prayers: prayersExcused ? 'excused' : prayersKept, journal: journal ?? '' };
}

/** Returns null while a required answer is missing. */
export function convertToAnswers({
  mood,
  prayers,
  journal,
  ...values
}: CheckInValues): Omit<CheckIn, 'id' | 'localDate' | 'tz' | 'updatedAt'> | null {
  if (mood === null || prayers === null) return null;
  return {
    ...values,
    mood,
    prayersKept: prayers === 'excused' ? 0 : prayers,
    prayersExcused: prayers === 'excused',
    journal: journal.trim() || null,
  };
}

function getUnsavedText({ values: { journal }, previousJournal }: CheckInDraft): string {
  return (journal.startsWith(previousJournal) ? journal.slice(previousJournal.length) : journal).trim();
}

/**
 * A draft of another date can no longer be saved under that date, so its unsaved text moves to
 * `localDate`. Its answers move only if they are recent, as when midnight passes during editing.
 */
export function getInitialFormState(
  localDate: LocalDate,
  storedCheckIn: CheckIn | null,
  draft: CheckInDraft | null,
  now: Date,
): InitialFormState {
  if (draft?.localDate === localDate) {
    return { values: draft.values, previousJournal: draft.previousJournal, draftOrigin: 'sameDate' };
  }
  const previousJournal = storedCheckIn?.journal ?? '';
  const unsavedText = draft ? getUnsavedText(draft) : '';
  const keepsAnswers =
    draft !== null &&
    storedCheckIn === null &&
    now.getTime() - Date.parse(draft.editedAt) < millisecondsInHour;
  const storedValues = storedCheckIn ? convertToValues(storedCheckIn) : EMPTY_VALUES;
  return {
    values: {
      ...(keepsAnswers ? draft.values : storedValues),
      journal: [previousJournal, unsavedText].filter(Boolean).join('\n\n'),
    },
    previousJournal,
    draftOrigin: keepsAnswers || unsavedText !== '' ? 'otherDate' : null,
  };
}

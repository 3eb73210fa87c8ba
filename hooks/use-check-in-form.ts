import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { clampToLocalDate, getJournalLimit } from '@/domain/journal/check-in';
import {
  type CheckInValues,
  convertToAnswers,
  type DraftOrigin,
  getInitialFormState,
} from '@/domain/journal/check-in-draft';
import type { LocalDate } from '@/domain/local-date';
import { countCharacters } from '@/domain/text';
import { selectDeviceValue, setDeviceValue } from '@/store/device-value';
import { checkInDraft } from '@/store/journal/check-in-draft';
import { selectCheckIn } from '@/store/records/records.selectors';

import { useAppStore } from './use-store';
import { useTimeZone } from './use-time-zone';
import { useWrite } from './use-write';

export interface CheckInFieldProps {
  control: Control<CheckInValues>;
}

interface CheckInForm extends CheckInFieldProps {
  journalLimit: number;
  draftOrigin: DraftOrigin | null;
  submit: () => Promise<void>;
  isSaving: boolean;
  errorMessage: string | undefined;
}

/** Edits the check-in of `localDate` and stores each change as a draft. Remount it when the date changes. */
export function useCheckInForm(localDate: LocalDate, onSaved: () => void): CheckInForm {
  const { dispatch, getState } = useAppStore();
  const tz = useTimeZone();
  const { write, isWriting, errorMessage } = useWrite();
  const [{ values: defaultValues, previousJournal, draftOrigin }] = useState(() => {
    const draft = selectDeviceValue(getState(), checkInDraft);
    return getInitialFormState(localDate, selectCheckIn(getState(), localDate), draft, new Date());
  });
  const { control, handleSubmit, subscribe } = useForm<CheckInValues>({ defaultValues });

  useEffect(() => {
    function storeDraft({ values }: { values: CheckInValues }): void {
      // The store freezes what it receives, and the form mutates its own values.
      const draft = { localDate, previousJournal, values: structuredClone(values) };
      void dispatch(setDeviceValue(checkInDraft, { ...draft, editedAt: new Date().toISOString() }));
    }
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [dispatch, localDate, previousJournal, subscribe]);

  async function saveCheckIn(values: CheckInValues): Promise<void> {
    const answers = convertToAnswers(values);
    if (answers === null) return;
    const id = selectCheckIn(getState(), localDate)?.id ?? randomUUID();
    const updatedAt = clampToLocalDate(new Date(), localDate, tz).toISOString();
    const checkIn = { ...answers, id, localDate, tz, updatedAt };
    if (!(await write({ type: 'putCheckIn', checkIn, previousJournal: previousJournal || null }))) return;
    void dispatch(setDeviceValue(checkInDraft, null));
    onSaved();
  }

  return {
    control,
    journalLimit: getJournalLimit(countCharacters(previousJournal)),
    draftOrigin,
    submit: () => handleSubmit(saveCheckIn)(),
    isSaving: isWriting,
    errorMessage,
  };
}

import { randomUUID } from 'expo-crypto';
import { type Control, useForm } from 'react-hook-form';

import type { Relapse } from '@/domain/streak-history';

import { useWrite } from './use-write';

export interface RelapseFormValues {
  /** Null stands for the time of submission. */
  occurredAt: Date | null;
  note: string;
}

interface RelapseForm {
  control: Control<RelapseFormValues>;
  submit: () => Promise<void>;
  isSaving: boolean;
  errorMessage: string | undefined;
}

/** Logs a new relapse, or corrects `existingRelapse`. The values stay until a save succeeds. */
export function useRelapseForm(onSaved: (relapse: Relapse) => void, existingRelapse?: Relapse): RelapseForm {
  const { write, isWriting, errorMessage } = useWrite();
  const { control, handleSubmit, reset } = useForm<RelapseFormValues>({
    values: {
      occurredAt: existingRelapse ? new Date(existingRelapse.occurredAt) : null,
      note: existingRelapse?.note ?? '',
    },
  });

  async function saveRelapse({ occurredAt, note }: RelapseFormValues): Promise<void> {
    const relapse = {
      id: existingRelapse?.id ?? randomUUID(),
      occurredAt: (occurredAt ?? new Date()).toISOString(),
      note: note.trim() || null,
    };
    if (!(await write({ type: 'putRelapse', relapse }))) return;
    reset();
    onSaved(relapse);
  }

  return { control, submit: () => handleSubmit(saveRelapse)(), isSaving: isWriting, errorMessage };
}

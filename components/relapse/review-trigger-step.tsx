import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/choice-chips';
import { FormTextField } from '@/components/ui/form-text-field';
import { listSuggestedTriggers } from '@/domain/journal/triggers';
import type { Relapse } from '@/domain/streak-history';
import { countCharacters } from '@/domain/text';
import { useCheckIns } from '@/hooks/use-synced-records';
import { useToday } from '@/hooks/use-today';
import { useTriggerLabel } from '@/hooks/use-trigger-label';
import { useWrite } from '@/hooks/use-write';

import { MAX_NOTE_CHARACTERS } from './relapse-fields';
import { ReviewStep } from './review-step';

interface ReviewTriggerStepProps {
  relapse: Relapse;
  onComplete: (trigger?: string) => void;
}

/** Saves the selected trigger as the first line of the relapse's note. */
export function ReviewTriggerStep({ relapse, onComplete }: ReviewTriggerStepProps): ReactElement {
  const { t } = useTranslation();
  const getTriggerLabel = useTriggerLabel();
  const { write, isWriting, errorMessage } = useWrite();
  const { control, formState, getValues } = useForm({ defaultValues: { note: relapse.note ?? '' } });
  const triggers = listSuggestedTriggers(useCheckIns('recent'), useToday());
  const [selectedTrigger, setSelectedTrigger] = useState<string>();
  const notePrefix = selectedTrigger === undefined ? '' : `${getTriggerLabel(selectedTrigger)}\n`;

  async function saveNote(): Promise<void> {
    const note = (notePrefix + getValues('note')).trim();
    if (countCharacters(note) > MAX_NOTE_CHARACTERS) return;
    const isSaved = await write({ type: 'putRelapse', relapse: { ...relapse, note: note || null } });
    if (isSaved) onComplete(selectedTrigger);
  }

  return (
    <ReviewStep
      name="trigger"
      onSubmit={saveNote}
      onSkip={onComplete}
      hasUnsavedChanges={formState.isDirty}
      isSaving={isWriting}
      errorMessage={errorMessage}
    >
      <ChoiceChips
        label={t('relapse.review.trigger.title')}
        options={triggers.map((trigger) => ({ value: trigger, label: getTriggerLabel(trigger) }))}
        value={selectedTrigger ?? ''}
        onChange={(trigger) => setSelectedTrigger(trigger === selectedTrigger ? undefined : trigger)}
        wrap
      />
      <FormTextField
        control={control}
        name="note"
        label={t('relapse.review.trigger.note')}
        placeholder={t('relapse.review.trigger.placeholder')}
        multiline
        maxCharacters={MAX_NOTE_CHARACTERS - countCharacters(notePrefix)}
      />
    </ReviewStep>
  );
}

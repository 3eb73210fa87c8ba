import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { MAX_TRIGGER_CHARACTERS } from '@/domain/journal/triggers';
import { countCharacters } from '@/domain/text';

interface CustomTriggerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onAdd: (text: string) => void;
}

export function CustomTriggerSheet({ onAdd, ...sheetProps }: CustomTriggerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { text: '' } });
  const submitTrigger = handleSubmit(({ text }) => {
    onAdd(text);
    reset();
    sheetProps.onClose();
  });

  function validateText(text: string): boolean | string {
    if (text.trim() === '') return t('journal.customTrigger.missing');
    return countCharacters(text) <= MAX_TRIGGER_CHARACTERS;
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('journal.customTrigger.title')}
      message={t('journal.customTrigger.message')}
      confirmLabel={t('journal.customTrigger.confirm')}
      onConfirm={submitTrigger}
    >
      <Controller
        control={control}
        name="text"
        rules={{ validate: validateText }}
        render={({ field, fieldState }) => (
          <TextField
            label={t('journal.customTrigger.label')}
            placeholder={t('journal.customTrigger.placeholder')}
            maxCharacters={MAX_TRIGGER_CHARACTERS}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message || null}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitTrigger()}
          />
        )}
      />
    </ConfirmSheet>
  );
}

import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import type { SheetProps } from '@/components/ui/sheet';
import { MAX_TRIGGER_CHARACTERS } from '@/domain/journal/triggers';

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

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('journal.customTrigger.title')}
      message={t('journal.customTrigger.message')}
      confirmLabel={t('journal.customTrigger.confirm')}
      onConfirm={submitTrigger}
    >
      <FormTextField
        control={control}
        name="text"
        validate={(text) => text.trim() !== '' || t('journal.customTrigger.missing')}
        label={t('journal.customTrigger.label')}
        placeholder={t('journal.customTrigger.placeholder')}
        maxCharacters={MAX_TRIGGER_CHARACTERS}
        returnKeyType="done"
        onSubmitEditing={() => void submitTrigger()}
      />
    </ConfirmSheet>
  );
}

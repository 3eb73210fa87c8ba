import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import type { CheckInFieldProps } from '@/hooks/use-check-in-form';

export function JournalField({
  control,
  maxCharacters,
}: CheckInFieldProps & { maxCharacters: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      control={control}
      name="journal"
      label={t('journal.checkIn.journal')}
      isLabelHidden
      placeholder={t('journal.checkIn.journalPlaceholder')}
      hint={t('journal.checkIn.journalHint')}
      multiline
      maxCharacters={maxCharacters}
    />
  );
}

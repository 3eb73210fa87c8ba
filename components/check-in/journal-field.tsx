import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { countCharacters } from '@/domain/text';
import type { CheckInFieldProps } from '@/hooks/use-check-in-form';

export function JournalField({
  control,
  maxCharacters,
}: CheckInFieldProps & { maxCharacters: number }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({
    control,
    name: 'journal',
    rules: { validate: (journal) => countCharacters(journal) <= maxCharacters },
  });
  return (
    <TextField
      label={t('journal.checkIn.journal')}
      isLabelHidden
      placeholder={t('journal.checkIn.journalPlaceholder')}
      hint={t('journal.checkIn.journalHint')}
      multiline
      maxCharacters={maxCharacters}
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}

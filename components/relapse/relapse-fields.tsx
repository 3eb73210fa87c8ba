import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { isRelapseTimeValid } from '@/domain/streak-history';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import type { RelapseFormValues } from '@/hooks/use-relapse-form';
import { useStreaks } from '@/hooks/use-streaks';

export const MAX_NOTE_CHARACTERS = 2000;

interface RelapseFieldProps {
  control: Control<RelapseFormValues>;
}

function TimeField({ control }: RelapseFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const now = useNow();
  const streaks = useStreaks();
  const firstStartAt = new Date(streaks[0]?.startAt ?? now);
  const { field, fieldState } = useController({
    control,
    name: 'occurredAt',
    rules: {
      validate: (occurredAt) =>
        isRelapseTimeValid(streaks, occurredAt ?? new Date()) ||
        t('relapse.tooEarly', { date: formatDate(firstStartAt, 'dateTime') }),
    },
  });
  return (
    <DateField
      label={t('relapse.when')}
      mode="datetime"
      value={field.value ?? now}
      onChange={field.onChange}
      minimumDate={firstStartAt}
      maximumDate={now}
      error={fieldState.error?.message}
    />
  );
}

export function RelapseFields({ control }: RelapseFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TimeField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('relapse.note')}
        isLabelHidden
        placeholder={t('relapse.note')}
        multiline
        maxCharacters={MAX_NOTE_CHARACTERS}
      />
    </>
  );
}

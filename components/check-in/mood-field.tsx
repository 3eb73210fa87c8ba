import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceTiles } from '@/components/ui/choice-tiles';
import { MOOD_APPEARANCES } from '@/constants/moods';
import type { CheckInFieldProps } from '@/hooks/use-check-in-form';

import { Question } from './question';

export function MoodField({ control }: CheckInFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'mood',
    rules: { required: t('journal.checkIn.moodMissing') },
  });
  const options = MOOD_APPEARANCES.map(({ value, icon, labelKey }) => ({ value, icon, label: t(labelKey) }));
  return (
    <Question title={t('journal.checkIn.mood')} error={fieldState.error?.message}>
      <ChoiceTiles
        label={t('journal.checkIn.mood')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Question>
  );
}

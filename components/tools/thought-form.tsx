import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { convertToClause } from '@/domain/exercises';
import { countCharacters } from '@/domain/text';

import { ExerciseIntroduction } from './exercise-introduction';

const MAX_THOUGHT_CHARACTERS = 140;

export function ThoughtForm({ onSubmit }: { onSubmit: (clause: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { thought: '' } });

  function validateThought(thought: string): string | boolean {
    if (countCharacters(thought) > MAX_THOUGHT_CHARACTERS) return false;
    return convertToClause(thought) !== '' || t('tools.distance.thoughtMissing');
  }

  return (
    <ExerciseIntroduction
      tool="distance"
      onBegin={handleSubmit(({ thought }) => onSubmit(convertToClause(thought)))}
    >
      <Controller
        control={control}
        name="thought"
        rules={{ validate: validateThought }}
        render={({ field, fieldState }) => (
          <TextField
            label={t('tools.distance.thought')}
            hint={t('tools.distance.thoughtHint')}
            error={fieldState.error?.message === '' ? undefined : fieldState.error?.message}
            maxCharacters={MAX_THOUGHT_CHARACTERS}
            value={field.value}
            onChangeText={field.onChange}
            // Keyboards add corrected words to their suggestions.
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
          />
        )}
      />
      <Row wrap style={{ columnGap: space.sm }}>
        {t('tools.distance.suggestions', { returnObjects: true }).map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => setValue('thought', suggestion, { shouldValidate: true })}
          />
        ))}
      </Row>
    </ExerciseIntroduction>
  );
}

import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import { convertToClause } from '@/domain/exercises';

import { ExerciseIntroduction } from './exercise-introduction';

const MAX_THOUGHT_CHARACTERS = 140;

export function ThoughtForm({ onSubmit }: { onSubmit: (clause: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { thought: '' } });

  return (
    <ExerciseIntroduction
      tool="distance"
      onBegin={handleSubmit(({ thought }) => onSubmit(convertToClause(thought)))}
    >
      <FormTextField
        control={control}
        name="thought"
        validate={(thought) => convertToClause(thought) !== '' || t('tools.distance.thoughtMissing')}
        label={t('tools.distance.thought')}
        hint={t('tools.distance.thoughtHint')}
        maxCharacters={MAX_THOUGHT_CHARACTERS}
        // Keyboards add corrected words to their suggestions.
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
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

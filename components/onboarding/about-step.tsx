import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AliasField } from '@/components/accounts/alias-field';
import { MADHHABS, SEXES } from '@/domain/profile-fields';

import { ChoiceField } from './choice-field';
import { StepCard, type StepProps } from './step-card';

export function AboutStep({ control, draft, ...cardProps }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { alias, sex, madhhab } = draft;
  const summary =
    sex && madhhab
      ? [alias.trim(), t(`accounts.sex.${sex}`), t(`accounts.madhhab.${madhhab}`)].join(' · ')
      : '';
  return (
    <StepCard {...cardProps} summary={summary}>
      <Controller
        control={control}
        name="alias"
        render={({ field, fieldState }) => (
          <AliasField value={field.value} onChange={field.onChange} isInvalid={fieldState.invalid} />
        )}
      />
      <ChoiceField
        control={control}
        name="sex"
        options={SEXES.map((value) => ({ value, label: t(`accounts.sex.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="madhhab"
        options={MADHHABS.map((value) => ({ value, label: t(`accounts.madhhab.${value}`) }))}
      />
    </StepCard>
  );
}

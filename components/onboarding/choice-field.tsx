import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { ChoiceTiles } from '@/components/ui/choice-tiles';
import { Column } from '@/components/ui/layout';

import type { StepProps } from './step-card';

interface ChoiceFieldProps extends Pick<StepProps, 'control'> {
  name: 'sex' | 'madhhab';
  options: { value: string; label: string }[];
}

export function ChoiceField({ control, name, options }: ChoiceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const label = t(`accounts.${name}.label`);
  return (
    <Column gap="sm">
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <ChoiceTiles label={label} options={options} value={field.value} onChange={field.onChange} />
      {fieldState.invalid ? (
        <AppText role="alert" variant="caption" color="danger">
          {t(`accounts.${name}.required`)}
        </AppText>
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t(`accounts.${name}.hint`)}
        </AppText>
      )}
    </Column>
  );
}

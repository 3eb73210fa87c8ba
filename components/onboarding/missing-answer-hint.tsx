import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';

import type { StepProps } from './step-card';

const REQUIRED_ANSWERS = [
  { name: 'sex', messageKey: 'accounts.sex.required' },
  { name: 'madhhab', messageKey: 'accounts.madhhab.required' },
] as const;

/** Repeats, above the pinned button, an error that a small screen shows below the fold. */
export function MissingAnswerHint({ control }: Pick<StepProps, 'control'>): ReactElement | null {
  const { t } = useTranslation();
  const { errors: fieldErrors } = useFormState({ control });
  const missingAnswer = REQUIRED_ANSWERS.find(({ name }) => fieldErrors[name] !== undefined);
  if (missingAnswer === undefined) return null;
  return (
    <AppText aria-hidden variant="smallLabel" color="danger" isCentered>
      {t(missingAnswer.messageKey)}
    </AppText>
  );
}

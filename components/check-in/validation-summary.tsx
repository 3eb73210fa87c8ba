import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import type { CheckInFieldProps } from '@/hooks/use-check-in-form';

const VALIDATED_FIELDS = ['mood', 'prayers', 'journal'] as const;

/** Names the first invalid field beside the pinned button, because the field may be scrolled out of view. */
export function ValidationSummary({ control }: CheckInFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const fieldName = VALIDATED_FIELDS.find((name) => errors[name]);
  if (fieldName === undefined) return null;

  return (
    <AppText variant="caption" color="danger" isCentered>
      {t(`journal.checkIn.invalid.${fieldName}`)}
    </AppText>
  );
}

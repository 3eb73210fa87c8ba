import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RatingSlider } from '@/components/ui/rating-slider';
import { MAX_URGE_INTENSITY } from '@/domain/exercises';
import type { CheckInFieldProps } from '@/hooks/use-check-in-form';

export function UrgeField({ control }: CheckInFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'urge' });
  return (
    <RatingSlider
      label={t('journal.checkIn.urge')}
      max={MAX_URGE_INTENSITY}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PrayerSetupFields } from '@/components/prayer/prayer-setup-fields';
import { resolveCalcMethod } from '@/domain/prayer-setup';

import { StepCard, type StepProps } from './step-card';

export function PrayerStep({ control, draft, ...cardProps }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'prayerSetup' });
  const madhhab = draft.madhhab ?? 'sunni';
  const methodName = t(`prayer.methods.${resolveCalcMethod(field.value, madhhab)}.name`);
  return (
    <StepCard {...cardProps} summary={[field.value.location?.city, methodName].filter(Boolean).join(' · ')}>
      <PrayerSetupFields
        value={field.value}
        onChange={field.onChange}
        madhhab={madhhab}
        error={fieldState.invalid ? t('prayer.location.required') : null}
      />
    </StepCard>
  );
}

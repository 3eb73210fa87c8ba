import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { WhyField } from '@/components/accounts/why-field';

import { StepCard, type StepProps } from './step-card';

export function WhyStep({ control, draft, ...cardProps }: StepProps): ReactElement {
  return (
    <StepCard {...cardProps} summary={draft.whyText.trim()}>
      <Controller
        control={control}
        name="whyText"
        render={({ field }) => <WhyField value={field.value} onChange={field.onChange} />}
      />
    </StepCard>
  );
}

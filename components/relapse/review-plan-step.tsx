import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanFields } from '@/components/plans/plan-fields';
import { Notice } from '@/components/ui/notice';
import { findPlanByTrigger } from '@/domain/programme/plans';
import { usePlanForm } from '@/hooks/use-plan-form';
import { usePlanSuggestions } from '@/hooks/use-plan-suggestions';
import { usePlans } from '@/hooks/use-synced-records';
import { useWrite } from '@/hooks/use-write';
import { buildPlanWrite } from '@/store/programme/build-plan-write';

import { ReviewStep } from './review-step';

interface ReviewPlanStepProps {
  trigger: string | undefined;
  onComplete: () => void;
}

/** Revises the user's plan for `trigger` if there is one, and otherwise adds a plan. */
export function ReviewPlanStep({ trigger, onComplete }: ReviewPlanStepProps): ReactElement {
  const { t } = useTranslation();
  const plans = usePlans();
  const { write, isWriting, errorMessage } = useWrite();
  const { suggestPlanForTrigger } = usePlanSuggestions();
  const suggestion = trigger === undefined ? undefined : suggestPlanForTrigger(trigger);
  const [existingPlan] = useState(suggestion && findPlanByTrigger(plans, suggestion.trigger));
  const { control, isDirty, getValidPlan } = usePlanForm(existingPlan ?? suggestion);

  async function savePlan(): Promise<void> {
    const plan = await getValidPlan();
    if (plan === null) return;
    const replacedPlan = plan.trigger === existingPlan?.trigger ? existingPlan : undefined;
    if (await write(buildPlanWrite(plan, replacedPlan))) onComplete();
  }

  return (
    <ReviewStep
      name="plan"
      onSubmit={savePlan}
      onSkip={onComplete}
      hasUnsavedChanges={isDirty}
      isSaving={isWriting}
      errorMessage={errorMessage}
    >
      {existingPlan && <Notice message={t('relapse.review.plan.existing')} />}
      <PlanFields control={control} />
    </ReviewStep>
  );
}

import { type Control, type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PLAN_TEXT_CHARACTERS, type PlanText } from '@/domain/programme/plans';

import { useToast } from './use-toast';

interface PlanForm {
  control: Control<PlanText>;
  isDirty: boolean;
  /** Resolves to null, and shows the errors, when a field is invalid. */
  getValidPlan: () => Promise<PlanText | null>;
}

export function usePlanForm(initialPlan: PlanText | undefined): PlanForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm<PlanText>({
    defaultValues: { trigger: initialPlan?.trigger ?? '', action: initialPlan?.action ?? '' },
  });

  // The invalid field may be scrolled out of view.
  function showFirstError({ trigger, action }: FieldErrors<PlanText>): void {
    const tooLongMessage = t('programme.plans.tooLong', { maxCharacters: MAX_PLAN_TEXT_CHARACTERS });
    showToast((trigger ?? action)?.message || tooLongMessage);
  }

  async function getValidPlan(): Promise<PlanText | null> {
    let validPlan: PlanText | null = null;
    await handleSubmit((plan) => {
      validPlan = plan;
    }, showFirstError)();
    return validPlan;
  }

  return { control, isDirty: formState.isDirty, getValidPlan };
}

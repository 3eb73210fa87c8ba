import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import {
  createOnboardingDraft,
  FIELDS_BY_STEP,
  ONBOARDING_STEPS,
  type OnboardingAnswers,
  type OnboardingDraft,
  onboardingDraftSchema,
  onboardingSchema,
  type OnboardingStep,
} from '@/domain/onboarding';
import { suggestAlias } from '@/domain/profile-fields';
import { selectDeviceValue, setDeviceValue } from '@/store/device-value';
import { completeOnboarding, storedOnboardingDraft } from '@/store/session/complete-onboarding';

import { useAsyncAction } from './use-async-action';
import { useAppStore } from './use-store';

interface OnboardingFormState {
  control: Control<OnboardingDraft, unknown, OnboardingAnswers>;
  draft: OnboardingDraft;
  currentStep: OnboardingStep;
  completedSteps: OnboardingStep[];
  isFinalStep: boolean;
  openStep: (step: OnboardingStep) => Promise<void>;
  /** Opens the next incomplete step, or completes onboarding when there is none. */
  submitStep: () => Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export function useOnboardingForm(): OnboardingFormState {
  const store = useAppStore();
  const { run, isRunning, errorMessage } = useAsyncAction();
  const [defaultValues] = useState(
    () =>
      selectDeviceValue(store.getState(), storedOnboardingDraft) ??
      createOnboardingDraft(suggestAlias(Math.random)),
  );
  const { control, getValues, handleSubmit, subscribe, trigger } = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(onboardingSchema),
  });
  const [draft, setDraft] = useState(defaultValues);
  const [currentStep, setCurrentStep] = useState<OnboardingStep>('about');
  const [completedSteps, setCompletedSteps] = useState<OnboardingStep[]>([]);
  const nextStep = ONBOARDING_STEPS.find((step) => step !== currentStep && !completedSteps.includes(step));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The store freezes what it receives, and parsing copies the form's mutable values.
        callback: ({ values }) =>
          void store.dispatch(setDeviceValue(storedOnboardingDraft, onboardingDraftSchema.parse(values))),
      }),
    [store, subscribe],
  );

  async function openStep(step: OnboardingStep): Promise<void> {
    if (step === currentStep) return;
    const isValid = await trigger(FIELDS_BY_STEP[currentStep]);
    const otherSteps = completedSteps.filter((completedStep) => completedStep !== currentStep);
    setCompletedSteps(isValid ? [...otherSteps, currentStep] : otherSteps);
    setDraft(getValues());
    if (isValid || completedSteps.includes(step)) setCurrentStep(step);
  }

  async function submitStep(): Promise<void> {
    if (nextStep !== undefined) return openStep(nextStep);
    await handleSubmit((answers) => run(() => store.dispatch(completeOnboarding(answers))))();
  }

  return {
    control,
    draft,
    currentStep,
    completedSteps,
    isFinalStep: nextStep === undefined,
    openStep,
    submitStep,
    isSubmitting: isRunning,
    errorMessage,
  };
}

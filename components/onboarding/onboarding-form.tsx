import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Column, Row } from '@/components/ui/layout';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { SosPill } from '@/components/ui/sos-pill';
import { ONBOARDING_STEPS, type OnboardingStep } from '@/domain/onboarding';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useOnboardingForm } from '@/hooks/use-onboarding-form';
import { useAppDispatch } from '@/hooks/use-store';
import { signOut } from '@/store/session/end-session';

import { AboutStep } from './about-step';
import { FirstDayStep } from './first-day-step';
import { MissingAnswerHint } from './missing-answer-hint';
import { PrayerStep } from './prayer-step';
import { WhyStep } from './why-step';

const STEP_COMPONENTS = { about: AboutStep, prayer: PrayerStep, firstDay: FirstDayStep, why: WhyStep };

export function OnboardingForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useOnboardingForm();
  const signOutAction = useAsyncAction();
  const errorMessage = form.errorMessage ?? signOutAction.errorMessage;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const lastScrolledStep = useRef(form.currentStep);

  function scrollToOpenedStep(step: OnboardingStep, y: number): void {
    if (step !== form.currentStep || step === lastScrolledStep.current) return;
    lastScrolledStep.current = step;
    scrollViewRef.current?.scrollTo({ y });
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      gap="md"
      hero={
        <Row gap="sm" align="flex-start">
          <Column flex={1}>
            <PageTitle title={t('accounts.onboarding.title')} subtitle={t('accounts.onboarding.subtitle')} />
          </Column>
          <SosPill />
        </Row>
      }
      footer={
        <>
          <MissingAnswerHint control={form.control} />
          <ErrorNotice message={errorMessage} />
          <Button
            label={t(form.isFinalStep ? 'accounts.onboarding.submit' : 'common.continue')}
            isLoading={form.isSubmitting}
            onPress={form.submitStep}
          />
        </>
      }
    >
      {ONBOARDING_STEPS.map((step) => {
        const Step = STEP_COMPONENTS[step];
        return (
          <View key={step} onLayout={({ nativeEvent }) => scrollToOpenedStep(step, nativeEvent.layout.y)}>
            <Step
              step={step}
              control={form.control}
              draft={form.draft}
              isOpen={step === form.currentStep}
              isComplete={form.completedSteps.includes(step)}
              onOpen={() => void form.openStep(step)}
            />
          </View>
        );
      })}
      {form.completedSteps.length === 0 && (
        <Button
          variant="text"
          isCompact
          label={t('accounts.onboarding.otherAccount')}
          isLoading={signOutAction.isRunning}
          onPress={() => signOutAction.run(() => dispatch(signOut()))}
        />
      )}
    </Screen>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BreatheStep } from '@/components/sos/breathe-step';
import { GroundStep } from '@/components/sos/ground-step';
import { ReconnectStep } from '@/components/sos/reconnect-step';
import { type RedirectChoice, RedirectStep } from '@/components/sos/redirect-step';
import { RememberStep } from '@/components/sos/remember-step';
import { SosOutcome } from '@/components/sos/sos-outcome';
import { StepTimer } from '@/components/sos/step-timer';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepHeader } from '@/components/ui/step-header';
import { SOS_STEPS } from '@/domain/sos';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useSosSession } from '@/hooks/use-sos-session';

export function SosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { recordProgress, recordAnswer } = useSosSession();
  const [stepIndex, setStepIndex] = useState(0);
  const [choice, setChoice] = useState<RedirectChoice | null>(null);
  const chosenAction = choice?.action ?? null;
  const step = SOS_STEPS[stepIndex];
  const isLastStep = stepIndex === SOS_STEPS.length - 1;

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  function completeStep(): void {
    recordProgress(stepIndex + 1);
    setStepIndex(stepIndex + 1);
  }

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(step && t(`sos.${step}.title`));
  useHardwareBack(isFocused && stepIndex > 0, showPreviousStep);

  if (step === undefined) {
    return (
      <SosOutcome chosenAction={chosenAction} onAnswer={recordAnswer} onRestart={() => setStepIndex(0)} />
    );
  }
  return (
    <Screen
      background="night"
      contentKey={step}
      header={
        <StepHeader stepIndex={stepIndex} stepCount={SOS_STEPS.length} onClose={() => navigation.goBack()} />
      }
      footer={
        <>
          <StepTimer key={step} />
          <StepButtons
            secondary={stepIndex > 0 ? { label: t('common.back'), onPress: showPreviousStep } : undefined}
            primary={{ label: t(isLastStep ? 'sos.finish' : 'common.next'), onPress: completeStep }}
          />
        </>
      }
    >
      <PageTitle title={t(`sos.${step}.title`)} subtitle={t(`sos.${step}.subtitle`)} isCentered />
      {step === 'breathe' && <BreatheStep isPaused={!isFocused} />}
      {step === 'ground' && <GroundStep />}
      {step === 'remember' && <RememberStep />}
      {step === 'redirect' && <RedirectStep choice={choice} onChoose={setChoice} />}
      {step === 'reconnect' && (
        <ReconnectStep chosenAction={chosenAction} onLeave={() => recordProgress(SOS_STEPS.length)} />
      )}
    </Screen>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BreatheStep } from '@/components/sos/breathe-step';
import { GroundStep } from '@/components/sos/ground-step';
import { ReconnectStep } from '@/components/sos/reconnect-step';
import { RedirectStep } from '@/components/sos/redirect-step';
import { RememberStep } from '@/components/sos/remember-step';
import { StepTimer } from '@/components/sos/step-timer';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { StepHeader } from '@/components/ui/step-header';
import { SOS_STEPS } from '@/domain/sos';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useSosSession } from '@/hooks/use-sos-session';
import { useToast } from '@/hooks/use-toast';

export function SosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const recordProgress = useSosSession();
  const [stepIndex, setStepIndex] = useState(0);
  const [chosenAction, setChosenAction] = useState<string | null>(null);
  const step = SOS_STEPS[stepIndex] ?? SOS_STEPS[0];
  const isLastStep = stepIndex === SOS_STEPS.length - 1;

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  function completeStep(): void {
    recordProgress(stepIndex + 1);
    if (isLastStep) {
      showToast(t('sos.finished'));
      navigation.goBack();
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(t(`sos.${step}.title`));
  useHardwareBack(isFocused && stepIndex > 0, showPreviousStep);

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
          <Row gap="md">
            {stepIndex > 0 && (
              <Button
                label={t('common.back')}
                variant="secondary"
                onPress={showPreviousStep}
                style={{ flexGrow: 1 }}
              />
            )}
            <Button
              label={t(isLastStep ? 'sos.finish' : 'common.next')}
              onPress={completeStep}
              style={{ flexGrow: 4 }}
            />
          </Row>
        </>
      }
    >
      <PageTitle title={t(`sos.${step}.title`)} subtitle={t(`sos.${step}.subtitle`)} isCentered />
      {step === 'breathe' && <BreatheStep isPaused={!isFocused} />}
      {step === 'ground' && <GroundStep />}
      {step === 'remember' && <RememberStep />}
      {step === 'redirect' && <RedirectStep chosenAction={chosenAction} onChoose={setChosenAction} />}
      {step === 'reconnect' && (
        <ReconnectStep chosenAction={chosenAction} onLeave={() => recordProgress(SOS_STEPS.length)} />
      )}
    </Screen>
  );
}

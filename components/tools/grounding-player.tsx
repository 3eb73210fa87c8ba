import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/ui/page-title';
import { findGroundingStep } from '@/domain/exercises';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useExerciseClock } from '@/hooks/use-exercise-clock';
import { playHaptic } from '@/services/haptics';

import { ExerciseIntroduction, type PlayerProps } from './exercise-introduction';
import { ExerciseStage } from './exercise-stage';
import { SenseTarget } from './sense-target';

function GroundingStage({ onComplete }: PlayerProps): ReactElement | null {
  const { t } = useTranslation();
  const clock = useExerciseClock();
  const [totalFoundCount, setTotalFoundCount] = useState(0);
  const step = findGroundingStep(totalFoundCount);
  useAnnouncement(step && t(`tools.grounding.senses.${step.sense}.title`));
  if (!step) return null;

  function countItem(): void {
    playHaptic('pulse');
    setTotalFoundCount(totalFoundCount + 1);
    if (!findGroundingStep(totalFoundCount + 1)) onComplete({ durationSec: clock.getDurationSec() });
  }

  return (
    <ExerciseStage tool="grounding" clock={clock}>
      <PageTitle
        title={t(`tools.grounding.senses.${step.sense}.title`)}
        subtitle={t(`tools.grounding.senses.${step.sense}.hint`)}
        isCentered
      />
      <SenseTarget step={step} stopwatch={clock.stopwatch} onPress={countItem} />
    </ExerciseStage>
  );
}

export function GroundingPlayer({ onComplete }: PlayerProps): ReactElement {
  const [hasBegun, setHasBegun] = useState(false);
  if (!hasBegun) return <ExerciseIntroduction tool="grounding" onBegin={() => setHasBegun(true)} />;
  return <GroundingStage onComplete={onComplete} />;
}

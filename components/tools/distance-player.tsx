import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { PageTitle } from '@/components/ui/page-title';
import { DRIFT_DURATION_SECONDS } from '@/domain/exercises';
import { useExerciseClock } from '@/hooks/use-exercise-clock';
import { useStopwatch } from '@/hooks/use-stopwatch';
import { playHaptic } from '@/services/haptics';

import { DriftingThought } from './drifting-thought';
import type { PlayerProps } from './exercise-introduction';
import { ExerciseStage } from './exercise-stage';
import { ThoughtForm } from './thought-form';

function DistanceStage({ clause, onComplete }: PlayerProps & { clause: string }): ReactElement {
  const { t } = useTranslation();
  const clock = useExerciseClock();
  const [releaseSecond, setReleaseSecond] = useState<number>();
  const driftStopwatch = useStopwatch(releaseSecond === undefined || !clock.stopwatch.isRunning);

  function releaseThought(): void {
    playHaptic('pulse');
    setReleaseSecond(clock.getDurationSec());
  }

  if (releaseSecond === undefined) {
    return (
      <ExerciseStage
        tool="distance"
        clock={clock}
        primaryAction={{ label: t('tools.distance.release'), onPress: releaseThought }}
      >
        <PageTitle
          title={t('tools.distance.restatement', { clause })}
          subtitle={t('tools.distance.restatePrompt')}
          isCentered
        />
      </ExerciseStage>
    );
  }
  const onEnd = (): void => onComplete({ durationSec: clock.getDurationSec() });
  return (
    <ExerciseStage
      tool="distance"
      clock={clock}
      countdown={{ seconds: releaseSecond + DRIFT_DURATION_SECONDS, onEnd }}
    >
      <AppText variant="subtitle" isCentered>
        {t('tools.distance.driftPrompt')}
      </AppText>
      <DriftingThought clause={clause} stopwatch={driftStopwatch} />
    </ExerciseStage>
  );
}

/** The thought exists only in this component's state. */
export function DistancePlayer({ onComplete }: PlayerProps): ReactElement {
  const [clause, setClause] = useState<string>();
  if (clause === undefined) return <ThoughtForm onSubmit={setClause} />;
  return <DistanceStage clause={clause} onComplete={onComplete} />;
}

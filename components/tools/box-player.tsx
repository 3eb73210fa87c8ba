import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BreathingGuide } from '@/components/sos/breathing-guide';
import { Column } from '@/components/ui/layout';
import { BOX_BREATH, BOX_DURATION_SECONDS } from '@/domain/exercises';
import { useExerciseClock } from '@/hooks/use-exercise-clock';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useAnimationClock } from '@/hooks/use-stopwatch';

import { BoxOutline } from './box-outline';
import { ExerciseIntroduction, type PlayerProps } from './exercise-introduction';
import { ExerciseStage } from './exercise-stage';

const OUTLINE_MARGIN = 44;

function BoxStage({ onComplete }: PlayerProps): ReactElement {
  const size = useIsCompactScreen() ? 234 : 300;
  const clock = useExerciseClock();
  const clockMs = useAnimationClock(clock.stopwatch);
  const onEnd = (): void => onComplete({ durationSec: clock.getDurationSec() });
  return (
    <ExerciseStage tool="box" clock={clock} countdown={{ seconds: BOX_DURATION_SECONDS, onEnd }}>
      <View>
        <BoxOutline size={size} clockMs={clockMs} />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <BreathingGuide size={size - OUTLINE_MARGIN} pattern={BOX_BREATH} stopwatch={clock.stopwatch} />
        </Column>
      </View>
    </ExerciseStage>
  );
}

export function BoxPlayer({ onComplete }: PlayerProps): ReactElement {
  const [hasBegun, setHasBegun] = useState(false);
  if (!hasBegun) return <ExerciseIntroduction tool="box" onBegin={() => setHasBegun(true)} />;
  return <BoxStage onComplete={onComplete} />;
}

import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { typography } from '@/constants/theme';
import { SURF_DURATION_SECONDS } from '@/domain/exercises';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useExerciseClock } from '@/hooks/use-exercise-clock';
import { type Stopwatch, useAnimationClock, useElapsedSeconds } from '@/hooks/use-stopwatch';
import { playHaptic } from '@/services/haptics';

import { ExerciseStage } from './exercise-stage';
import { Wave } from './wave';

function SurfPrompt({ stopwatch }: { stopwatch: Stopwatch }): ReactElement {
  const { t } = useTranslation();
  const prompts = t('tools.surf.prompts', { returnObjects: true });
  const prompt = prompts[Math.floor((useElapsedSeconds(stopwatch) / SURF_DURATION_SECONDS) * prompts.length)];

  useAnnouncement(prompt);
  useEffect(() => playHaptic('pulse'), [prompt]);

  return (
    <AppText variant="subtitle" isCentered style={{ minHeight: 2 * typography.subtitle.lineHeight }}>
      {prompt}
    </AppText>
  );
}

export function SurfStage({ onEnd }: { onEnd: (durationSec: number) => void }): ReactElement {
  const { width, height } = useWindowDimensions();
  const clock = useExerciseClock();
  const clockMs = useAnimationClock(clock.stopwatch);
  return (
    <ExerciseStage
      tool="surf"
      clock={clock}
      countdown={{ seconds: SURF_DURATION_SECONDS, onEnd: () => onEnd(clock.getDurationSec()) }}
    >
      <SurfPrompt stopwatch={clock.stopwatch} />
      <Wave width={width} height={Math.round(height * 0.28)} clockMs={clockMs} />
    </ExerciseStage>
  );
}

import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { formatDuration } from '@/domain/date-format';
import type { ExerciseClock } from '@/hooks/use-exercise-clock';
import { useElapsedSeconds } from '@/hooks/use-stopwatch';

export interface ExerciseTimerProps {
  clock: ExerciseClock;
  /** Without it the timer counts up. */
  countdown?: { seconds: number; onEnd: () => void };
}

export function ExerciseTimer({ clock, countdown }: ExerciseTimerProps): ReactElement {
  const { t } = useTranslation();
  const elapsedSeconds = useElapsedSeconds(clock.stopwatch);
  const remainingSeconds = countdown && Math.max(0, countdown.seconds - elapsedSeconds);
  const time =
    remainingSeconds === undefined
      ? formatDuration(elapsedSeconds)
      : t('tools.timeRemaining', { time: formatDuration(remainingSeconds) });

  const endCountdown = useEffectEvent(() => countdown?.onEnd());
  useEffect(() => {
    if (remainingSeconds === 0) endCountdown();
  }, [remainingSeconds]);

  return (
    <AppText
      role="timer"
      variant="label"
      color="textSecondary"
      isCentered
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {clock.isPaused ? t('tools.timePaused', { time }) : time}
    </AppText>
  );
}

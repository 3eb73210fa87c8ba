import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { type BreathPattern, computeBreathState } from '@/domain/breathing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { type Stopwatch, useElapsedSeconds } from '@/hooks/use-stopwatch';
import { ThemeNameContext } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

interface BreathCueProps {
  pattern: BreathPattern;
  stopwatch: Stopwatch;
}

/** The instruction and countdown over a BreathingDisc, with a haptic at each phase. */
export function BreathCue({ pattern, stopwatch }: BreathCueProps): ReactElement {
  const { t } = useTranslation();
  const { action, phaseIndex, remainingSeconds } = computeBreathState(pattern, useElapsedSeconds(stopwatch));
  const isCompact = useIsCompactScreen();
  const instruction = t(`sos.breath.${action}`);

  useAnnouncement(instruction);
  useEffect(() => playHaptic('pulse'), [phaseIndex]);

  return (
    <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
      <ThemeNameContext value="light">
        <AppText variant={isCompact ? 'smallLabel' : 'heading'} color="primary" maxFontSizeMultiplier={1.1}>
          {instruction}
        </AppText>
        <AppText
          aria-hidden
          variant={isCompact ? 'title' : 'headline'}
          color="primary"
          allowFontScaling={false}
        >
          {remainingSeconds}
        </AppText>
      </ThemeNameContext>
    </Column>
  );
}

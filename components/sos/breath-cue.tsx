import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { type BreathPattern, computeBreathState } from '@/domain/breathing';
import { useAnnouncement } from '@/hooks/use-announcement';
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
  const instruction = t(`sos.breath.${action}`);

  useAnnouncement(instruction);
  useEffect(() => playHaptic('pulse'), [phaseIndex]);

  return (
    <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
      <ThemeNameContext value="light">
        <AppText variant="heading" color="primary" maxFontSizeMultiplier={1.15}>
          {instruction}
        </AppText>
        <AppText aria-hidden variant="headline" color="primary">
          {remainingSeconds}
        </AppText>
      </ThemeNameContext>
    </Column>
  );
}

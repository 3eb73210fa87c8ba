import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { DhikrText } from '@/components/library/dhikr-text';
import { Column } from '@/components/ui/layout';
import { SOS_BREATHING_DHIKR_IDS } from '@/data/featured-sources';
import { CALMING_BREATH, computeBreathState } from '@/domain/breathing';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useProfile } from '@/hooks/use-profile';
import { useAnimationClock, useStopwatch } from '@/hooks/use-stopwatch';

import { BreathCue } from './breath-cue';
import { BreathingDisc } from './breathing-disc';

export function CalmingBreath({ isPaused = false }: { isPaused?: boolean }): ReactElement {
  const size = useIsCompactScreen() ? 220 : 290;
  const stopwatch = useStopwatch(isPaused);
  const clockMs = useAnimationClock(stopwatch);
  const expansion = useDerivedValue(() => computeBreathState(CALMING_BREATH, clockMs.get() / 1000).expansion);
  return (
    <View>
      <BreathingDisc size={size} expansion={expansion} />
      <BreathCue pattern={CALMING_BREATH} stopwatch={stopwatch} />
    </View>
  );
}

export function BreatheStep({ isPaused }: { isPaused: boolean }): ReactElement {
  const madhhab = useProfile()?.madhhab ?? 'sunni';
  return (
    <Column gap="sm" align="center" justify="space-evenly" style={{ flexGrow: 1 }}>
      <CalmingBreath isPaused={isPaused} />
      <DhikrText sourceId={SOS_BREATHING_DHIKR_IDS[madhhab]} />
    </Column>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BreathCue } from './breath-cue';
import { BreathingDisc, type BreathingDiscProps } from './breathing-disc';

export function BreathingGuide({ size, pattern, stopwatch }: BreathingDiscProps): ReactElement {
  return (
    <View>
      <BreathingDisc size={size} pattern={pattern} stopwatch={stopwatch} />
      <BreathCue pattern={pattern} stopwatch={stopwatch} />
    </View>
  );
}

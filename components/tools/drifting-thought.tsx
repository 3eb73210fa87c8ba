import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { brandColors } from '@/constants/theme';
import { DRIFT_DURATION_SECONDS } from '@/domain/exercises';
import { type Stopwatch, useAnimationClock, useElapsedSeconds } from '@/hooks/use-stopwatch';
import { ThemeNameContext } from '@/hooks/use-theme';

const CLOUD_WIDTH = 280;
const CLOUD_HEIGHT = 176;
const CLOUD_PATH = 'M58 172A54 54 0 0 1 54 64A68 68 0 0 1 180 38A42 42 0 0 1 234 75A49 49 0 0 1 226 172Z';

interface DriftingThoughtProps {
  clause: string;
  stopwatch: Stopwatch;
}

/** A cloud that recedes and fades. Under reduced motion it only fades. */
export function DriftingThought({ clause, stopwatch }: DriftingThoughtProps): ReactElement {
  const { width } = useWindowDimensions();
  const clockMs = useAnimationClock(stopwatch);
  const opacity = 1 - Math.min(1, useElapsedSeconds(stopwatch) / DRIFT_DURATION_SECONDS) ** 2;
  const driftStyle = useAnimatedStyle(() => {
    const elapsedSeconds = clockMs.get() / 1000;
    const progress = Math.min(1, elapsedSeconds / DRIFT_DURATION_SECONDS);
    return {
      transform: [
        { translateX: progress * width * 0.36 },
        { translateY: -progress * 70 + Math.sin(elapsedSeconds) * 5 },
        { scale: 1 - 0.82 * progress },
      ],
    };
  });

  return (
    <Animated.View style={[{ opacity }, driftStyle]}>
      <Svg aria-hidden width={CLOUD_WIDTH} height={CLOUD_HEIGHT}>
        <Path d={CLOUD_PATH} fill={brandColors.ice} />
      </Svg>
      <Column justify="center" style={styles.textArea}>
        <ThemeNameContext value="light">
          <AppText variant="heading" color="primary" isCentered numberOfLines={4} adjustsFontSizeToFit>
            {clause}
          </AppText>
        </ThemeNameContext>
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  textArea: { position: 'absolute', top: 56, bottom: 12, start: 32, end: 32 },
});

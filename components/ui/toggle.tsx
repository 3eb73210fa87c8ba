import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { View } from 'react-native';

import { brandColors, radii, shadows, sizes } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { Touchable } from './touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbOffset = value ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: 150 }) }],
  }));

  function toggleValue(): void {
    playHaptic('selection');
    void onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.success },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: brandColors.white,
    boxShadow: shadows.raised,
  },
}));

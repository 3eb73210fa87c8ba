import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, shadows, sizes, space } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { AppText, SINGLE_LINE } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="smallLabel"
                color={isSelected ? 'text' : 'textSecondary'}
                {...SINGLE_LINE}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.surface },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: space.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radii.tile,
  },
  selectedSegment: { backgroundColor: isDark ? colors.chartBar : colors.card, boxShadow: shadows.raised },
}));

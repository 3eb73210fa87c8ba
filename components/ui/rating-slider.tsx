import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { AppText } from './app-text';
import { Column, Row } from './layout';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RatingSliderProps {
  label: string;
  /** An integer from 0 to `max`. */
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function RatingSlider({ label, value, max, onChange }: RatingSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const valueText = t('common.countOfTotal', { value, total: max });

  function changeValue(nextValue: number): void {
    if (nextValue === value || nextValue < 0 || nextValue > max) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    // On iOS, the slider's wrapper view receives VoiceOver's adjustments and does not forward them.
    <Column
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <Row gap="md" justify="space-between" wrap>
        <AppText variant="heading">{label}</AppText>
        <AppText variant="heading" color="primary">
          {valueText}
        </AppText>
      </Row>
      <Slider
        importantForAccessibility="no-hide-descendants"
        value={value}
        minimumValue={0}
        maximumValue={max}
        step={1}
        tapToSeek
        thumbSize={28}
        onValueChange={changeValue}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: sizes.touchTarget } });

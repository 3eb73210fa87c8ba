import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { radii, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Touchable, type TouchableProps } from './touchable';

interface CardAppearance {
  /** Replaces the outline with a tinted fill. */
  tone?: Tone;
  isHighlighted?: boolean;
}

function useCardStyle({ tone, isHighlighted }: CardAppearance): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [
    styles.card,
    {
      borderWidth: tone && !isHighlighted ? 0 : 1,
      borderColor: isHighlighted ? colors.primary : colors.border,
      boxShadow: isHighlighted ? `0 0 0 1px ${colors.primary}` : undefined,
      backgroundColor: tone ? colors[`${tone}Soft`] : colors.card,
    },
  ];
}

export function Card({ tone, isHighlighted, style, ...viewProps }: CardAppearance & ViewProps): ReactElement {
  return <View style={[useCardStyle({ tone, isHighlighted }), style]} {...viewProps} />;
}

export function PressableCard({
  tone,
  isHighlighted,
  style,
  ...touchableProps
}: CardAppearance & TouchableProps): ReactElement {
  return <Touchable style={[useCardStyle({ tone, isHighlighted }), style]} {...touchableProps} />;
}

const styles = StyleSheet.create({ card: { gap: space.md, padding: space.lg, borderRadius: radii.card } });

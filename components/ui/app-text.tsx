import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Large styles scale less, as they do in both platforms' own type ramps. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  headline: 1.25,
  title: 1.4,
  subtitle: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      style={[typography[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}

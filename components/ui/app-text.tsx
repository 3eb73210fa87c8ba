import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, typography } from '@/constants/theme';
import { useMaxFontScale } from '@/hooks/use-max-font-scale';
import { useTheme } from '@/hooks/use-theme';

import { AnnouncedText } from './announced-text';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Shrinks a text that must not wrap, such as an alias, whose one word can be wider than its line. */
export const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true } as const;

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
  maxFontSizeMultiplier = MAX_SCALE_BY_VARIANT[variant],
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(maxFontSizeMultiplier);
  const TextComponent = textProps.role === 'alert' || textProps['aria-live'] ? AnnouncedText : Text;
  return (
    <TextComponent
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        // Fitting scales only the font, so a fixed line height that overflows would shrink it to 4 points.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}

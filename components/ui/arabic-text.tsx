import type { ReactElement } from 'react';

import { fontFamilies } from '@/constants/theme';

import { AppText, type AppTextProps } from './app-text';

interface ArabicTextProps extends Omit<AppTextProps, 'variant'> {
  isQuran?: boolean;
  fontSize?: number;
}

export function ArabicText({
  isQuran = false,
  fontSize = 24,
  isCentered,
  style,
  ...textProps
}: ArabicTextProps): ReactElement {
  return (
    <AppText
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={1.5}
      style={[
        {
          fontFamily: isQuran ? fontFamilies.quran : fontFamilies.arabic,
          fontSize,
          lineHeight: Math.ceil(fontSize * (isQuran ? 2.15 : 1.95)),
          // Pause marks and stacked diacritics extend beyond the line box.
          paddingTop: fontSize / 3,
          paddingBottom: fontSize / 6,
          paddingHorizontal: fontSize / 8,
          writingDirection: 'rtl',
          textAlign: isCentered ? 'center' : 'right',
        },
        style,
      ]}
      {...textProps}
    />
  );
}

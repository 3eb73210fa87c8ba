import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { brandColors, fontFamilies, gradients } from '@/constants/theme';
import { buildStarPath } from '@/domain/star-geometry';
import { useTheme } from '@/hooks/use-theme';

const STAR_PATH = buildStarPath(50, 50, 48);

interface MedalProps {
  days: number;
  size: number;
  isLocked?: boolean;
}

export function Medal({ days, size, isLocked = false }: MedalProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const fontSize = size * (days < 100 ? 0.27 : 0.22);
  const color = isLocked ? colors.textSecondary : brandColors.gold;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradients.gold[0]} />
            <Stop offset="1" stopColor={gradients.gold[1]} />
          </LinearGradient>
        </Defs>
        {isLocked ? (
          <Path d={STAR_PATH} fill={colors.surface} stroke={colors.border} strokeWidth={2.5} />
        ) : (
          <>
            <Path d={STAR_PATH} fill={`url(#${gradientId})`} />
            <Circle cx={50} cy={50} r={29} fill={brandColors.navy} />
          </>
        )}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <AppText
          allowFontScaling={false}
          style={{ fontFamily: fontFamilies.extraBold, fontSize, lineHeight: fontSize * 1.3, color }}
        >
          {days}
        </AppText>
      </Column>
    </View>
  );
}

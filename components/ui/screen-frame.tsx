import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '@/hooks/use-theme';

import { GradientSurface } from './gradient-surface';
import { ScreenStatusBar } from './screen-status-bar';

export type ScreenBackground = 'plain' | 'night' | 'starryNight';

interface ScreenFrameProps {
  background?: ScreenBackground;
  hasHero?: boolean;
  children: ReactNode;
}

/** The background and status bar of a screen. */
export function ScreenFrame({
  background = 'plain',
  hasHero = false,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();

  if (background === 'plain') {
    return (
      <View style={styles.frame}>
        <ScreenStatusBar isOnDark={isDark || hasHero} />
        {children}
      </View>
    );
  }
  return (
    <GradientSurface gradient="night" hasPattern={background === 'starryNight'} style={styles.frame}>
      <ScreenStatusBar isOnDark />
      {children}
    </GradientSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients } from '@/constants/theme';
import { ThemeNameContext } from '@/hooks/use-theme';

import { StarPattern } from './star-pattern';

const VERTICAL_AXIS = { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } };
const DIAGONAL_AXIS = { start: { x: 0.3, y: 0 }, end: { x: 0.7, y: 1 } };

interface GradientSurfaceProps extends ViewProps {
  gradient?: Exclude<keyof typeof gradients, 'gold'>;
  hasPattern?: boolean;
}

/** A dark gradient whose children use the night theme. */
export function GradientSurface({
  gradient = 'hero',
  hasPattern = false,
  style,
  children,
  ...viewProps
}: GradientSurfaceProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      {...(gradient === 'night' ? VERTICAL_AXIS : DIAGONAL_AXIS)}
      style={[{ overflow: 'hidden' }, style]}
      {...viewProps}
    >
      {hasPattern && <StarPattern />}
      <ThemeNameContext value="night">{children}</ThemeNameContext>
    </LinearGradient>
  );
}

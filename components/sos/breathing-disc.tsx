import { Canvas, Circle, RadialGradient, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { brandColors } from '@/constants/theme';
import { type BreathPattern, computeBreathState } from '@/domain/breathing';
import { type Stopwatch, useAnimationClock } from '@/hooks/use-stopwatch';

/** Radii as fractions of half the canvas, when contracted and when expanded. */
const HALOS = [
  { minRadius: 0.75, maxRadius: 1, opacity: 0.07 },
  { minRadius: 0.67, maxRadius: 0.87, opacity: 0.12 },
  { minRadius: 0.59, maxRadius: 0.75, opacity: 0.22 },
];
const CORE = { minRadius: 0.51, maxRadius: 0.64, opacity: 1 };

interface DiscLayerProps {
  layer: typeof CORE;
  size: number;
  /** From 0 to 1. */
  expansion: SharedValue<number>;
}

function DiscLayer({ size, expansion, layer }: DiscLayerProps): ReactElement {
  const center = size / 2;
  const radius = useDerivedValue(
    () => center * (layer.minRadius + (layer.maxRadius - layer.minRadius) * expansion.get()),
  );
  return (
    <Circle cx={center} cy={center} r={radius} opacity={layer.opacity}>
      <RadialGradient
        c={vec(center * 0.8, center * 0.7)}
        r={center * 0.9}
        colors={[brandColors.ice, brandColors.sky]}
      />
    </Circle>
  );
}

export interface BreathingDiscProps {
  size: number;
  pattern: BreathPattern;
  stopwatch: Stopwatch;
}

export function BreathingDisc({ size, pattern, stopwatch }: BreathingDiscProps): ReactElement {
  const clockMs = useAnimationClock(stopwatch);
  const expansion = useDerivedValue(() => computeBreathState(pattern, clockMs.get() / 1000).expansion);
  return (
    <Canvas style={{ width: size, height: size }}>
      {[...HALOS, CORE].map((layer) => (
        <DiscLayer key={layer.opacity} size={size} expansion={expansion} layer={layer} />
      ))}
    </Canvas>
  );
}

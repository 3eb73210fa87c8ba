import { Canvas, Circle, Line, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { interpolate, type SharedValue, useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { brandColors } from '@/constants/theme';
import { BOX_CYCLE_SECONDS } from '@/domain/exercises';

const GLOW_RADIUS = 18;
const STROKE_WIDTH = 4;
const CORNER_INDICES = [0, 1, 2, 3, 4];

interface BoxOutlineProps {
  size: number;
  clockMs: SharedValue<number>;
}

/** A square with a light that travels one side per phase, upwards on the inhale. */
export function BoxOutline({ size, clockMs }: BoxOutlineProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const min = GLOW_RADIUS;
  const max = size - GLOW_RADIUS;

  const getPointAt = (sideCount: number): { x: number; y: number } => {
    'worklet';
    return {
      x: interpolate(sideCount, CORNER_INDICES, [min, min, max, max, min]),
      y: interpolate(sideCount, CORNER_INDICES, [max, min, min, max, max]),
    };
  };
  const sideCount = useDerivedValue(() => ((clockMs.get() / 1000 / BOX_CYCLE_SECONDS) % 1) * 4);
  const light = useDerivedValue(() => getPointAt(sideCount.get()));
  const lastCorner = useDerivedValue(() => getPointAt(Math.floor(sideCount.get())));

  return (
    <Canvas style={{ width: size, height: size }}>
      <RoundedRect
        x={min}
        y={min}
        width={max - min}
        height={max - min}
        r={STROKE_WIDTH}
        style="stroke"
        strokeWidth={STROKE_WIDTH}
        color={brandColors.sky}
        opacity={0.3}
      />
      {!isMotionReduced && (
        <>
          <Line
            p1={lastCorner}
            p2={light}
            strokeWidth={STROKE_WIDTH}
            strokeCap="round"
            color={brandColors.gold}
          />
          <Circle c={light} r={GLOW_RADIUS} color={brandColors.gold} opacity={0.22} />
          <Circle c={light} r={GLOW_RADIUS / 2} color={brandColors.gold} />
        </>
      )}
    </Canvas>
  );
}

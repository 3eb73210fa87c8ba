import { Canvas, Circle, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { brandColors } from '@/constants/theme';
import { computeWaveHeight } from '@/domain/exercises';

const SEGMENT_COUNT = 48;
const BUOY_RADIUS = 10;
const FRONT_LAYER = { phase: 0, speed: 0.9, opacity: 0.75 };
const LAYERS = [
  { phase: 4, speed: 0.45, opacity: 0.22 },
  { phase: 2, speed: 0.65, opacity: 0.38 },
  FRONT_LAYER,
];

interface WaveProps {
  width: number;
  height: number;
  clockMs: SharedValue<number>;
}

/** Returns the surface's distance from the top; it and `position` are fractions of the canvas. */
function computeSurfaceLevel(position: number, elapsedMs: number, layer: typeof FRONT_LAYER): number {
  'worklet';
  const elapsedSeconds = elapsedMs / 1000;
  const waveHeight = computeWaveHeight(elapsedSeconds);
  const ripple = Math.sin(position * 2.2 * Math.PI + elapsedSeconds * layer.speed + layer.phase);
  return 0.58 - 0.3 * waveHeight + ripple * (0.06 + 0.07 * waveHeight);
}

function WaveLayer({
  width,
  height,
  clockMs,
  layer,
}: WaveProps & { layer: typeof FRONT_LAYER }): ReactElement {
  const path = useDerivedValue(() => {
    let commands = `M0 ${height}`;
    for (let index = 0; index <= SEGMENT_COUNT; index += 1) {
      const position = index / SEGMENT_COUNT;
      commands += `L${position * width} ${computeSurfaceLevel(position, clockMs.get(), layer) * height}`;
    }
    return `${commands}L${width} ${height}Z`;
  });
  return (
    <Path path={path} opacity={layer.opacity}>
      <LinearGradient
        start={vec(0, height * 0.3)}
        end={vec(0, height)}
        colors={[brandColors.aqua, `${brandColors.aqua}00`]}
      />
    </Path>
  );
}

export function Wave({ width, height, clockMs }: WaveProps): ReactElement {
  const buoyY = useDerivedValue(
    () => computeSurfaceLevel(0.5, clockMs.get(), FRONT_LAYER) * height - BUOY_RADIUS,
  );
  return (
    <Canvas style={{ width, height }}>
      {LAYERS.map((layer) => (
        <WaveLayer key={layer.phase} width={width} height={height} clockMs={clockMs} layer={layer} />
      ))}
      <Circle cx={width / 2} cy={buoyY} r={BUOY_RADIUS * 2} color={brandColors.gold} opacity={0.18} />
      <Circle cx={width / 2} cy={buoyY} r={BUOY_RADIUS} color={brandColors.gold} />
    </Canvas>
  );
}

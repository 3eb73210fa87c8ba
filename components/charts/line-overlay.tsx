import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildLinePath } from '@/domain/line-path';
import { useTheme } from '@/hooks/use-theme';

import { CHART_HEIGHT } from './bar-chart';

const VERTICAL_INSET = 8;
const MAX_POINT_RADIUS = 3.5;

/** A line over a BarChart. Each fraction is a height from 0 to 1, or null for a gap. */
export function LineOverlay({ fractions }: { fractions: readonly (number | null)[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / fractions.length;
  const pointRadius = Math.min(MAX_POINT_RADIUS, columnWidth / 2);
  const points = fractions.map((fraction, index) =>
    fraction === null
      ? null
      : {
          x: (index + 0.5) * columnWidth,
          y: VERTICAL_INSET + (1 - fraction) * (CHART_HEIGHT - 2 * VERTICAL_INSET),
        },
  );

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={buildLinePath(points)} fill="none" stroke={colors.success} strokeWidth={pointRadius * 0.7} />
        {points.map(
          (point, index) =>
            point && <Circle key={index} cx={point.x} cy={point.y} r={pointRadius} fill={colors.success} />,
        )}
      </Svg>
    </View>
  );
}

import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandColors } from '@/constants/theme';
import { buildStarPath } from '@/domain/star-geometry';

const TILE_SIZE = 65;
const ROW_OPACITIES = [0.09, 0.075, 0.06, 0.04, 0.025, 0.012];

function buildRowPath(rowIndex: number, width: number): string {
  return Array.from({ length: Math.ceil(width / TILE_SIZE) }, (_, columnIndex) =>
    buildStarPath((columnIndex + 0.5) * TILE_SIZE, (rowIndex + 0.5) * TILE_SIZE, TILE_SIZE / 2),
  ).join('');
}

/** A lattice of stars that fills its parent and fades downwards. */
export const StarPattern = memo(function StarPattern(): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={width} height={ROW_OPACITIES.length * TILE_SIZE}>
        {ROW_OPACITIES.map((opacity, rowIndex) => (
          <Path
            key={opacity}
            d={buildRowPath(rowIndex, width)}
            fill="none"
            stroke={brandColors.white}
            strokeOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'flex-start', overflow: 'hidden', pointerEvents: 'none' },
});

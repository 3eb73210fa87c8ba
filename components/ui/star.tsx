import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildStarPath } from '@/domain/star-geometry';

import { Column } from './layout';

const STAR_PATH = buildStarPath(50, 50, 49);

interface StarProps {
  size: number;
  fill: string;
  /** Centred over the star. */
  children?: ReactNode;
}

export function Star({ size, fill, children }: StarProps): ReactElement {
  return (
    <View>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Path d={STAR_PATH} fill={fill} />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children}
      </Column>
    </View>
  );
}

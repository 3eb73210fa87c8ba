import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { brandColors } from '@/constants/theme';
import { BRAND_MARK } from '@/domain/star-geometry';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={BRAND_MARK.strokePath}
        fill="none"
        stroke={brandColors.gold}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={BRAND_MARK.fillPath} fill={brandColors.gold} />
    </Svg>
  );
}

import type { ReactElement } from 'react';

import { radii, sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Column } from './layout';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = sizes.touchTarget }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.tile, backgroundColor: colors[`${tone}Soft`] }}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </Column>
  );
}

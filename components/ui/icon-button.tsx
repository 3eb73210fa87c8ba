import type { ReactElement } from 'react';

import { type ColorName, radii, sizes } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const ICON_COLORS = { tile: 'text', plain: 'textSecondary', primary: 'onPrimary' } as const;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
}

export function IconButton({
  icon,
  onPress,
  variant = 'tile',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => void onPress()}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { borderRadius: radii.tile, backgroundColor: colors.surface },
  plain: { borderRadius: radii.pill },
  primary: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));

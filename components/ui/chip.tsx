import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, radii, sizes, space } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  onPress: () => unknown;
  /** When defined, the chip is a checkbox unless `role` says otherwise. */
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconColor,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => void onPress()}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? color : (iconColor ?? color)} />}
        <AppText variant="smallLabel" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radii.feature,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));

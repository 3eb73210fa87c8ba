import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface' },
  outline: { content: 'primary', border: 'primary' },
  text: { content: 'primary' },
  danger: { content: 'danger', fill: 'dangerSoft' },
};

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const isActionPending = useRef(false);

  // A second tap can arrive before `isLoading` has rendered.
  function handlePress(): void {
    if (isActionPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isActionPending.current = true;
    void result.finally(() => (isActionPending.current = false));
  }

  return (
    <Touchable
      label={label}
      onPress={handlePress}
      aria-busy={isLoading}
      // A pinned button's label does not reach the largest text sizes.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isLoading || disabled}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'text' && styles.text,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1.5 },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} color={content} size={isCompact ? sizes.smallIcon : sizes.icon} />
      )}
      <AppText variant={isCompact ? 'label' : 'heading'} color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: sizes.touchTarget / 2 },
  text: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});

import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { sizes, space, type Tone } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { ListGroupContext } from './list-group';
import { Touchable, type TouchableProps } from './touchable';

const REGULAR_METRICS = { iconSize: sizes.touchTarget, gap: space.md };
const COMPACT_METRICS = { iconSize: 36, gap: space.sm };

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. A row with `onPress` must not hold another control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isInGroup = useContext(ListGroupContext);
  const { iconSize, gap } = useIsCompactScreen() ? COMPACT_METRICS : REGULAR_METRICS;
  // Large text needs the icon's width, or words break in the middle.
  const hasIcon = !useIsLargeText() && icon !== undefined;
  const rowStyle = [styles.row, { gap }];
  const content = (
    <>
      {isInGroup && <View style={[styles.divider, hasIcon && { start: space.lg + iconSize + gap }]} />}
      {hasIcon && <IconTile icon={icon} tone={tone} size={iconSize} />}
      <Column flex={1}>
        <AppText variant="heading">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => void onPress()}
      style={rowStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  divider: {
    position: 'absolute',
    top: 0,
    start: space.lg,
    end: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));

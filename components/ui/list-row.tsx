import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { sizes, space, type Tone } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { ListGroupContext } from './list-group';
import { Touchable, type TouchableProps } from './touchable';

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
  const content = (
    <>
      {isInGroup && <View style={[styles.divider, icon && styles.dividerAfterIcon]} />}
      {icon && <IconTile icon={icon} tone={tone} />}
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

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => void onPress()}
      style={styles.row}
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
    gap: space.md,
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
  dividerAfterIcon: { start: space.lg + sizes.touchTarget + space.md },
}));

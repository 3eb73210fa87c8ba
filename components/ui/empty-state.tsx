import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import type { LabelledAction } from './notice';
import { Star } from './star';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: LabelledAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const starSize = useIsCompactScreen() || isLargeText ? 72 : 128;
  return (
    <Column gap="md" align="center" justify="flex-end" style={styles.container}>
      <Star size={starSize} fill={colors.primarySoft}>
        <Icon name={icon} size={starSize * 0.36} color="primary" />
      </Star>
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="subtitle" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} isCompact style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // About a third of any free height goes above the content, which centres it optically.
  container: { flexGrow: 0.35, paddingVertical: space.lg, paddingHorizontal: space.sm },
  text: { maxWidth: 310 },
  action: { marginTop: space.xs, paddingHorizontal: space.xl },
});

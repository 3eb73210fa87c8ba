import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column } from './layout';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  accent: 'alert-circle-outline',
  danger: 'alert-circle-outline',
};

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
}

export function Notice({ message, title, tone = 'primary', icon, action }: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isError = tone === 'danger';
  return (
    <Card tone={tone} style={styles.card}>
      {!isLargeText && <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />}
      <Column flex={1}>
        {title !== undefined && <AppText variant="heading">{title}</AppText>}
        <AppText role={isError ? 'alert' : undefined}>{message}</AppText>
        {action && <Button {...action} variant="text" isCompact style={styles.action} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: space.md },
  action: { alignSelf: 'flex-start', marginStart: -space.sm, marginBottom: -space.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, SINGLE_LINE } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { radii, sizes, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

const AVATAR_TONES: readonly Tone[] = ['success', 'accent', 'primary'];

interface AuthorHeaderProps {
  /** Null for a deleted account. */
  alias: string | null;

  details: string;
  trailing?: ReactNode;
}

function AliasAvatar({ alias }: { alias: string | null }): ReactElement {
  const { colors } = useTheme();
  const characters = [...(alias ?? '')];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[`${tone}Soft`] }]}>
      {characters[0] === undefined ? (
        <Icon name="account-outline" color={tone} />
      ) : (
        <AppText variant="heading" color={tone} maxFontSizeMultiplier={1.3}>
          {characters[0].toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

export function AuthorHeader({ alias, details, trailing }: AuthorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md">
      {!isLargeText && <AliasAvatar alias={alias} />}
      <Column flex={1} align="flex-start">
        <AppText variant="heading" {...SINGLE_LINE} maxFontSizeMultiplier={1.6} style={styles.alias}>
          {alias ?? t('community.formerMember')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  alias: { maxWidth: '100%' },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

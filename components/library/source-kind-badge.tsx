import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { radii, space, type Tone } from '@/constants/theme';
import type { SourceKind } from '@/domain/source';
import { useTheme } from '@/hooks/use-theme';

const APPEARANCES: Record<SourceKind, { icon: IconName; tone: Tone }> = {
  quran: { icon: 'book-open-variant', tone: 'accent' },
  hadith: { icon: 'format-quote-close', tone: 'primary' },
  dua: { icon: 'hand-heart-outline', tone: 'success' },
};

export function SourceKindBadge({ kind }: { kind: SourceKind }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCES[kind];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="smallLabel" color={tone}>
        {t(`library.kinds.${kind}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceArabic } from '@/components/library/source-arabic';
import { AppText, SINGLE_LINE } from '@/components/ui/app-text';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { Column } from '@/components/ui/layout';
import { brandColors, radii, space } from '@/constants/theme';
import type { Certificate } from '@/domain/certificate';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';

import { Medal } from './medal';

export function CertificateCard({
  days,
  title,
  keptBy,
  alias,
  ayah,
  citation,
  dateLines,
}: Certificate): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <GradientSurface hasPattern style={styles.surface}>
      <Column gap="lg" style={styles.frame}>
        <Column align="center">
          <Medal days={days} size={isCompact ? 72 : 96} />
        </Column>
        <Column gap="xs">
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {keptBy}
          </AppText>
          <AppText variant={isCompact ? 'heading' : 'subtitle'} color="primary" isCentered {...SINGLE_LINE}>
            {alias}
          </AppText>
        </Column>
        <View style={styles.divider} />
        <Column gap="xs">
          <SourceArabic source={ayah} fontSize={21} isCentered />
          <AppText color="textSecondary" isCentered>
            {ayah.translation}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {citation}
          </AppText>
        </Column>
        <AppText variant="smallLabel" isCentered>
          {dateLines.join('\n')}
        </AppText>
      </Column>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  surface: { padding: space.md, borderRadius: radii.feature },
  frame: {
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: brandColors.gold,
  },
  divider: { width: '50%', height: 1, alignSelf: 'center', opacity: 0.5, backgroundColor: brandColors.gold },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { SosPill } from '@/components/ui/sos-pill';
import { brandColors, space } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { ThemeNameContext } from '@/hooks/use-theme';

/** Keeps SOS one tap away while Home is scrolled. Screen readers still reach the large button. */
export function PinnedSosBar(): ReactElement {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  return (
    <Row aria-hidden justify="space-between" style={[styles.bar, { paddingTop: insets.top + space.sm }]}>
      <ThemeNameContext value="night">
        <AppText variant="subtitle" maxFontSizeMultiplier={1.3}>
          {t('common.appName')}
        </AppText>
      </ThemeNameContext>
      <SosPill />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    backgroundColor: brandColors.navy,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { brandColors, radii, shadows, space } from '@/constants/theme';
import { ThemeNameContext } from '@/hooks/use-theme';

export function SosButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('common.sos')}
      accessibilityHint={t('common.sosHint')}
      onPress={() => navigation.navigate('Sos')}
      style={styles.button}
    >
      <ThemeNameContext value="night">
        <Icon name="lifebuoy" size={34} />
        <Column flex={1}>
          <AppText variant="subtitle">{t('common.sos')}</AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {t('home.sosSubtitle')}
          </AppText>
        </Column>
        <Icon name="arrow-right" />
      </ThemeNameContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.feature,
    backgroundColor: brandColors.sos,
    boxShadow: shadows.sos,
  },
});

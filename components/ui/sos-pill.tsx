import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { brandColors, radii, sizes, space } from '@/constants/theme';
import { ThemeNameContext } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

export function SosPill(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('common.sos')}
      accessibilityHint={t('common.sosHint')}
      onPress={() => navigation.navigate('Sos')}
      style={styles.pill}
    >
      <ThemeNameContext value="night">
        <Icon name="lifebuoy" size={sizes.smallIcon} />
        <AppText variant="heading" maxFontSizeMultiplier={1.3}>
          {t('common.sos')}
        </AppText>
      </ThemeNameContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    backgroundColor: brandColors.sos,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { useCelebration } from '@/hooks/use-celebration';

import { Medal } from './medal';

/** A card and not an overlay, so that it can never cover or delay SOS. */
export function CelebrationCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const celebration = useCelebration();
  if (celebration === null) return null;

  const { days, dismiss } = celebration;
  const title = t(`milestones.titles.day${days}`);
  const message = t('milestones.celebration.message');

  function openCertificate(): void {
    navigation.navigate('Certificate', { days });
    dismiss();
  }

  return (
    <Card tone="accent" style={styles.card}>
      <Touchable label={`${title}. ${message}`} onPress={openCertificate} style={styles.link}>
        <Animated.View entering={ZoomIn.duration(600)}>
          <Medal days={days} size={56} />
        </Animated.View>
        <Column flex={1}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.6}>
            {message}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label={t('milestones.celebration.dismiss')}
        onPress={dismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.md, paddingEnd: space.xs },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});

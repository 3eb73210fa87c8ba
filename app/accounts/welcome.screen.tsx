import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SosHeader } from '@/components/ui/sos-header';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useIsLargeText } from '@/hooks/use-is-large-text';

const BENEFITS = [
  { name: 'help', icon: 'lifebuoy' },
  { name: 'faith', icon: 'book-open-page-variant-outline' },
  { name: 'privacy', icon: 'shield-lock-outline' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  return (
    <Screen
      background="starryNight"
      header={<SosHeader />}
      footer={
        <>
          <Button label={t('accounts.welcome.begin')} onPress={() => navigation.navigate('AgeGate')} />
          <Button
            variant="text"
            label={t('accounts.welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <Column gap={isCompact ? 'lg' : 'xxl'} justify="center" style={styles.content}>
        <Column gap={isCompact ? 'xs' : 'sm'} align="center">
          <BrandMark size={isCompact ? 56 : 112} />
          <AppText role="heading" variant="headline">
            {t('common.appName')}
          </AppText>
          <AppText variant={isCompact ? 'body' : 'lead'} color="textSecondary" isCentered>
            {t('accounts.welcome.tagline')}
          </AppText>
        </Column>
        <Column gap={isCompact ? 'md' : 'lg'} style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <Row key={name} gap="lg">
              {!isLargeText && <IconTile icon={icon} />}
              <Column style={styles.benefitText}>
                <AppText variant="heading">{t(`accounts.welcome.${name}.title`)}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {t(`accounts.welcome.${name}.subtitle`)}
                </AppText>
              </Column>
            </Row>
          ))}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  benefits: { alignSelf: 'center', maxWidth: '100%' },
  benefitText: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { SosPill } from '@/components/ui/sos-pill';
import { space } from '@/constants/theme';

export function CrisisShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="heading">
          {t('billing.crisis.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('billing.crisis.message')}
        </AppText>
      </Column>
      <Row gap="sm" wrap>
        <Button
          isCompact
          role="link"
          label={t('companion.crisis.link')}
          onPress={() => navigation.navigate('CrisisHelp')}
          style={styles.helpButton}
        />
        <SosPill />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ helpButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm } });

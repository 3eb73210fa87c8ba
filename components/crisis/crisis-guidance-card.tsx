import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { CrisisHelpLink, type CrisisHelpLinkProps } from './crisis-help-link';
import { EmergencyCallButton } from './emergency-call-button';

export function CrisisGuidanceCard({ onOpen }: Pick<CrisisHelpLinkProps, 'onOpen'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const guidance = <AppText>{t('companion.crisis.guidance')}</AppText>;
  return (
    <Card isHighlighted style={styles.card}>
      <Row gap="sm">
        {!isLargeText && <Icon name="hand-heart-outline" color="primary" />}
        <Column flex={1}>
          <AppText role="heading" variant="heading">
            {t('companion.crisis.title')}
          </AppText>
        </Column>
      </Row>
      {/* Large text above the call button would push it off a small screen. */}
      {!isLargeText && guidance}
      <EmergencyCallButton />
      {isLargeText && guidance}
      <Column>
        <AppText>{t('companion.crisis.alternatives')}</AppText>
        <CrisisHelpLink label={t('companion.crisis.moreHelp')} onOpen={onOpen} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';

import { CrisisHelpLink, type CrisisHelpLinkProps } from './crisis-help-link';
import { EmergencyCallButton } from './emergency-call-button';

export function CrisisGuidanceCard({ onOpen }: Pick<CrisisHelpLinkProps, 'onOpen'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isHighlighted>
      <Row gap="sm">
        <Icon name="hand-heart-outline" color="primary" />
        <Column flex={1}>
          <AppText role="heading" variant="heading">
            {t('companion.crisis.title')}
          </AppText>
        </Column>
      </Row>
      <AppText>{t('companion.crisis.guidance')}</AppText>
      <Column>
        <EmergencyCallButton />
        <CrisisHelpLink label={t('companion.crisis.moreHelp')} onOpen={onOpen} />
      </Column>
    </Card>
  );
}

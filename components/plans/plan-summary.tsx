import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import type { PlanText } from '@/domain/programme/plans';

export function PlanSummary({ plan: { trigger, action } }: { plan: PlanText }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText>{t('programme.plans.condition', { trigger })}</AppText>
      <Row gap="xs" align="flex-start">
        <Icon name="arrow-right-bottom" size={20} color="primary" />
        <AppText variant="heading" style={{ flex: 1 }}>
          {action}
        </AppText>
      </Row>
    </Column>
  );
}

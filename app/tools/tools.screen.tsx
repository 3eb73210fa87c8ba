import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolCard } from '@/components/tools/tool-card';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('tools.title')} />}>
      <PageTitle title={t('tools.heading')} subtitle={t('tools.subtitle')} />
      <Column gap="md">
        <Row gap="md" align="stretch">
          <ToolCard tool="box" />
          <ToolCard tool="surf" />
        </Row>
        <Row gap="md" align="stretch">
          <ToolCard tool="grounding" />
          <ToolCard tool="distance" />
        </Row>
        <ListGroup>
          <ListRow
            icon="lightbulb-on-outline"
            tone="accent"
            title={t('tools.tip.title')}
            subtitle={t('tools.tip.subtitle')}
          />
        </ListGroup>
      </Column>
    </Screen>
  );
}

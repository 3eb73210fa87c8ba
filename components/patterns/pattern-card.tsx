import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanSuggestion } from '@/components/plans/plan-suggestion';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import type { Pattern } from '@/domain/programme/patterns';
import type { PlanText } from '@/domain/programme/plans';
import { usePatternDescription } from '@/hooks/use-pattern-description';

import { HardestHourReminderRow } from './hardest-hour-reminder-row';
import { PatternChart } from './pattern-chart';

interface PatternCardProps {
  pattern: Pattern;
  suggestion: PlanText | null;
}

export function PatternCard({ pattern, suggestion }: PatternCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, title, sentence } = usePatternDescription(pattern);
  return (
    <>
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile icon={icon} tone={pattern.isSignificant ? 'accent' : 'primary'} />
          <Column flex={1}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {sentence}
            </AppText>
          </Column>
        </Row>
        <PatternChart pattern={pattern} />
        {suggestion && (
          <PlanSuggestion title={t('programme.plans.suggestion.title')} suggestion={suggestion} />
        )}
      </Card>
      {pattern.kind === 'hours' && pattern.isSignificant && (
        <ListGroup>
          <HardestHourReminderRow />
        </ListGroup>
      )}
    </>
  );
}

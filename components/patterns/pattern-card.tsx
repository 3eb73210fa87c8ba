import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanSuggestion } from '@/components/plans/plan-suggestion';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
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
        <CardHeader
          icon={icon}
          tone={pattern.isSignificant ? 'accent' : 'primary'}
          title={title}
          titleProps={{ role: 'heading' }}
          subtitle={sentence}
        />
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

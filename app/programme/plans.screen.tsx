import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HardestHourReminderRow } from '@/components/patterns/hardest-hour-reminder-row';
import { PlanList } from '@/components/plans/plan-list';
import { PlanSuggestion } from '@/components/plans/plan-suggestion';
import { TrustedPersonRow } from '@/components/plans/trusted-person-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { findPlanByTrigger } from '@/domain/programme/plans';
import { usePatterns } from '@/hooks/use-patterns';
import { usePlanSuggestions } from '@/hooks/use-plan-suggestions';
import { usePlans } from '@/hooks/use-synced-records';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = usePlans();
  const { suggestPlanForPattern } = usePlanSuggestions();
  const suggestion = usePatterns()
    .map(suggestPlanForPattern)
    .find((candidate) => candidate && !findPlanByTrigger(plans, candidate.trigger));

  return (
    <Screen
      header={<ScreenHeader title={t('programme.plans.title')} />}
      footer={
        <Button
          label={t('programme.plans.add')}
          icon="plus"
          onPress={() => navigation.navigate('EditPlan')}
        />
      }
    >
      {plans.length > 0 ? (
        <AppText color="textSecondary">{t('programme.plans.description')}</AppText>
      ) : (
        <EmptyState
          icon="sign-direction"
          title={t('programme.plans.empty.title')}
          message={t('programme.plans.empty.message')}
        />
      )}
      <PlanList plans={plans} />
      {suggestion && <PlanSuggestion title={t('programme.plans.suggestionTitle')} suggestion={suggestion} />}
      <ListGroup
        title={t('programme.plans.support')}
        footnote={t('programme.plans.quickActionHint', { label: t('programme.quickAction') })}
      >
        <TrustedPersonRow />
        <HardestHourReminderRow />
      </ListGroup>
    </Screen>
  );
}

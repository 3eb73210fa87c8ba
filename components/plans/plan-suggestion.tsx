import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Column } from '@/components/ui/layout';
import { findPlanByTrigger, type PlanText } from '@/domain/programme/plans';
import { usePlans } from '@/hooks/use-synced-records';
import { useWrite } from '@/hooks/use-write';
import { buildPlanWrite } from '@/store/programme/build-plan-write';

import { PlanSummary } from './plan-summary';

/** Offers `suggestion`, or shows the user's own plan for the same trigger. */
export function PlanSuggestion({ title, suggestion }: { title: string; suggestion: PlanText }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { write, isWriting, errorMessage } = useWrite();
  const savedPlan = findPlanByTrigger(usePlans(), suggestion.trigger);
  const tone = savedPlan ? 'success' : 'primary';

  return (
    <Card tone={tone}>
      <Column gap="xs">
        <AppText aria-live="polite" variant="smallLabel" color={tone}>
          {savedPlan ? t('programme.plans.suggestion.saved') : title}
        </AppText>
        <PlanSummary plan={savedPlan ?? suggestion} />
      </Column>
      <ErrorNotice message={errorMessage} />
      {savedPlan ? (
        <Button
          label={t('programme.plans.editTitle')}
          variant="outline"
          isCompact
          onPress={() => navigation.navigate('EditPlan', { planId: savedPlan.id })}
        />
      ) : (
        <Button
          label={t('programme.plans.suggestion.add')}
          variant="outline"
          icon="plus"
          isCompact
          isLoading={isWriting}
          onPress={() => write(buildPlanWrite(suggestion))}
        />
      )}
    </Card>
  );
}

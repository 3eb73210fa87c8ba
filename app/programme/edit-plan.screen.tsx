import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditScreen } from '@/components/accounts/edit-screen';
import { PlanFields } from '@/components/plans/plan-fields';
import { usePlanForm } from '@/hooks/use-plan-form';
import { usePlans } from '@/hooks/use-synced-records';
import type { Write } from '@/store/outbox/operation';
import { buildPlanWrite } from '@/store/programme/build-plan-write';

export function EditPlanScreen({ route }: StaticScreenProps<{ planId: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const existingPlan = usePlans().find(({ id }) => id === route.params?.planId);
  const { control, isDirty, getValidPlan } = usePlanForm(existingPlan);

  async function buildWrite(): Promise<Write | null> {
    const plan = await getValidPlan();
    return plan && buildPlanWrite(plan, existingPlan);
  }

  return (
    <EditScreen
      title={t(existingPlan ? 'programme.plans.editTitle' : 'programme.plans.newTitle')}
      description={t('programme.plans.editorDescription')}
      isDirty={isDirty}
      buildWrite={buildWrite}
    >
      <PlanFields control={control} />
    </EditScreen>
  );
}

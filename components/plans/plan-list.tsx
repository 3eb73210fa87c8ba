import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { DeletionSheet } from '@/components/ui/deletion-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import type { Plan } from '@/store/records/record-types';

import { PlanSummary } from './plan-summary';

export function PlanList({ plans }: { plans: readonly Plan[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selection: selectedPlan, openSheet, sheetProps } = useSheetSelection<Plan>();
  const describePlan = ({ trigger, action }: Plan): string =>
    t('programme.plans.sentence', { trigger, action });

  return (
    <Column gap="sm">
      {plans.map((plan) => (
        <Card key={plan.id} style={styles.card}>
          <Touchable
            label={t('programme.plans.editLabel', { plan: describePlan(plan) })}
            onPress={() => navigation.navigate('EditPlan', { planId: plan.id })}
            style={styles.summary}
          >
            <PlanSummary plan={plan} />
          </Touchable>
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('programme.plans.deleteLabel', { plan: describePlan(plan) })}
            onPress={() => openSheet(plan)}
          />
        </Card>
      ))}
      {selectedPlan && (
        <DeletionSheet
          {...sheetProps}
          title={t('programme.plans.deleteTitle')}
          message={describePlan(selectedPlan)}
          confirmLabel={t('common.delete')}
          deletion={{ type: 'deletePlan', id: selectedPlan.id }}
          successMessage={t('programme.plans.deleted')}
          onDeleted={sheetProps.onClose}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingEnd: space.xs },
  summary: { flex: 1, padding: space.lg, paddingEnd: 0 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { RadioRow } from '@/components/ui/radio-row';
import { useIsExcusedFromPrayer } from '@/hooks/use-is-excused-from-prayer';
import { usePlans } from '@/hooks/use-synced-records';

const ACTIONS = [
  { name: 'wudu', icon: 'water-outline' },
  { name: 'leaveRoom', icon: 'door-open' },
  { name: 'pray', icon: 'mosque-outline' },
  { name: 'dhikr', icon: 'dots-circle' },
  { name: 'walk', icon: 'walk' },
  { name: 'phoneAway', icon: 'cellphone-off' },
] as const;

export interface RedirectChoice {
  /** A plan's id or a default action's name; two options can have the same `action`. */
  id: string;
  action: string;
}

interface RedirectStepProps {
  choice: RedirectChoice | null;
  onChoose: (choice: RedirectChoice) => void;
}

export function RedirectStep({ choice, onChoose }: RedirectStepProps): ReactElement {
  const { t } = useTranslation();
  const plans = usePlans();
  const isExcused = useIsExcusedFromPrayer();
  const actions = ACTIONS.filter(({ name }) => name !== (isExcused ? 'pray' : 'dhikr'));
  const hasPlans = plans.length > 0;
  return (
    <>
      {hasPlans && (
        <ListGroup title={t('programme.plans.title')}>
          {plans.map(({ id, trigger, action }) => (
            <RadioRow
              key={id}
              icon="sign-direction"
              tone="accent"
              title={action}
              subtitle={t('programme.plans.condition', { trigger })}
              isSelected={choice?.id === id}
              onPress={() => onChoose({ id, action })}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup title={hasPlans ? t('sos.redirect.otherActions') : undefined}>
        {actions.map(({ name, icon }) => {
          const action = t(`sos.redirect.actions.${name}.title`);
          return (
            <RadioRow
              key={name}
              icon={icon}
              title={action}
              subtitle={t(`sos.redirect.actions.${name}.subtitle`)}
              isSelected={choice?.id === name}
              onPress={() => onChoose({ id: name, action })}
            />
          );
        })}
      </ListGroup>
    </>
  );
}

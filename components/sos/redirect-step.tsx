import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { RadioRow } from '@/components/ui/radio-row';

const ACTIONS = [
  { name: 'wudu', icon: 'water-outline' },
  { name: 'leaveRoom', icon: 'door-open' },
  { name: 'pray', icon: 'mosque-outline' },
  { name: 'walk', icon: 'walk' },
  { name: 'phoneAway', icon: 'cellphone-off' },
] as const;

interface RedirectStepProps {
  chosenAction: string | null;
  onChoose: (action: string) => void;
}

export function RedirectStep({ chosenAction, onChoose }: RedirectStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {ACTIONS.map(({ name, icon }) => {
        const title = t(`sos.redirect.actions.${name}.title`);
        return (
          <RadioRow
            key={name}
            icon={icon}
            title={title}
            subtitle={t(`sos.redirect.actions.${name}.subtitle`)}
            isSelected={chosenAction === title}
            onPress={() => onChoose(title)}
          />
        );
      })}
    </ListGroup>
  );
}

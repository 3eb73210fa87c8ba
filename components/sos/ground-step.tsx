import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { space } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { playHaptic } from '@/services/haptics';

const SENSES = [
  { name: 'sight', icon: 'eye-outline' },
  { name: 'touch', icon: 'hand-back-right-outline' },
  { name: 'hearing', icon: 'ear-hearing' },
] as const;

function SenseCard({ name, icon }: (typeof SENSES)[number]): ReactElement {
  const { t } = useTranslation();
  const paddingVertical = useIsCompactScreen() ? 0 : space.md;
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Card isHighlighted={isChecked} style={{ paddingHorizontal: 0, paddingVertical }}>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        icon={icon}
        title={t(`sos.ground.senses.${name}.title`)}
        subtitle={t(`sos.ground.senses.${name}.subtitle`)}
        trailing={
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            color={isChecked ? 'primary' : 'outline'}
          />
        }
        onPress={() => {
          playHaptic('selection');
          setIsChecked(!isChecked);
        }}
      />
    </Card>
  );
}

export function GroundStep(): ReactElement {
  return (
    <Column gap="md">
      {SENSES.map((sense) => (
        <SenseCard key={sense.name} {...sense} />
      ))}
    </Column>
  );
}

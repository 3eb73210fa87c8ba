import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { type ColorName, space } from '@/constants/theme';

interface LegendProps {
  items: readonly { label: string; icon: IconName; color: ColorName }[];
}

/** Hidden from screen readers, which get each chart's own text alternative. */
export function Legend({ items }: LegendProps): ReactElement {
  return (
    <Row aria-hidden wrap style={{ columnGap: space.md }}>
      {items.map(({ label, icon, color }) => (
        <Row key={label} gap="xs">
          <Icon name={icon} color={color} size={12} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

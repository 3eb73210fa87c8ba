import type { ReactElement } from 'react';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'> {
  isSelected: boolean;
  onPress: () => unknown;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
    />
  );
}

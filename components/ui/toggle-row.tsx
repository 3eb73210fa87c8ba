import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './list-row';
import { Toggle } from './toggle';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function ToggleRow({ value, onChange, disabled, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle label={rowProps.title} value={value} onChange={onChange} disabled={disabled} />}
    />
  );
}

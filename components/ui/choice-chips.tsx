import type { ReactElement } from 'react';

import { space } from '@/constants/theme';

import { Chip } from './chip';
import { Row } from './layout';

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  wrap?: boolean;
}

export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={{ columnGap: space.sm }}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

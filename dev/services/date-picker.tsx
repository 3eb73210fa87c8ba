import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/date-picker.service';

const DATE_PATTERN = 'yyyy-MM-dd';
const TIME_PATTERN = 'HH:mm';
const INPUTS = {
  date: { type: 'date', pattern: DATE_PATTERN },
  time: { type: 'time', pattern: TIME_PATTERN },
  datetime: { type: 'datetime-local', pattern: `${DATE_PATTERN}'T'${TIME_PATTERN}` },
};

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, colorScheme, onChange } = props;
  const { type, pattern } = INPUTS[props.mode];
  return (
    <input
      type={type}
      aria-label={props.accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      style={{ colorScheme, font: '16px sans-serif', padding: 12, borderRadius: 12, border: '1px solid' }}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(parseInput(target.value, props));
      }}
    />
  );
}

/** Like the native pickers, it keeps the part of `value` that `mode` does not edit. */
function parseInput(text: string, { mode, value }: DatePickerProps): Date {
  if (mode === 'date') return parseISO(`${text}T${format(value, TIME_PATTERN)}`);
  if (mode === 'time') return parseISO(`${format(value, DATE_PATTERN)}T${text}`);
  return parseISO(text);
}

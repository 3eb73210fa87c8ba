import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { radii, sizes, space } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsConcealed } from '@/hooks/use-is-concealed';
import { useServices } from '@/hooks/use-services';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { DatePickerProps } from '@/services/date-picker.service';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Column } from './layout';
import { Touchable } from './touchable';

const DATE_STYLES = { date: 'longDate', time: 'time', datetime: 'dateTime' } as const;

interface DateFieldProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
> {
  label: string;
  error?: string | null;
}

/** Shows a date or time, and opens the platform's picker to change it. */
export function DateField({
  label,
  error,
  minimumDate,
  maximumDate,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const { Picker } = useServices().datePicker;
  const { isDark } = useTheme();
  const styles = useStyles();
  const { formatDate } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  // Android's dialog would be drawn above the lock screen.
  if (useIsConcealed() && isOpen) setIsOpen(false);
  const valueText = formatDate(pickerProps.value, DATE_STYLES[pickerProps.mode]);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap="sm">
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <Touchable
        label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.frame, isOpen && styles.openFrame, Boolean(error) && styles.invalidFrame]}
      >
        <Icon
          name={pickerProps.mode === 'time' ? 'clock-outline' : 'calendar-outline'}
          color="textSecondary"
        />
        <AppText style={styles.value}>{valueText}</AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <Picker
          {...pickerProps}
          // The native pickers throw on an inverted range, which a clock behind the server's can produce.
          minimumDate={minimumDate && maximumDate && minimumDate > maximumDate ? maximumDate : minimumDate}
          maximumDate={maximumDate}
          accessibilityLabel={label}
          colorScheme={isDark ? 'dark' : 'light'}
          onClose={() => setIsOpen(false)}
        />
      )}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  openFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  value: { flex: 1 },
}));

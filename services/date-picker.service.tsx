import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Called when a dialog closes. An inline picker stays visible until it is unmounted. */
  onClose: () => void;
}

export interface DatePicker {
  /** Visible while mounted: an inline wheel on iOS, a dialog on Android. */
  Picker: ComponentType<DatePickerProps>;
}

export function createDatePicker(): DatePicker {
  return { Picker: Platform.OS === 'android' ? AndroidPicker : IosPicker };
}

function IosPicker({ colorScheme, onChange, onClose, ...pickerProps }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
      onDismiss={onClose}
    />
  );
}

export function AndroidPicker(props: DatePickerProps): null {
  const openDialogs = useEffectEvent(async () => {
    const value = await pickOnAndroid(props);
    // Android's time dialog ignores minimumDate and maximumDate.
    if (value) props.onChange(clampToRange(value, props));
    props.onClose();
  });
  useEffect(() => {
    void openDialogs();
    // A dialog has its own window, which would stay above whatever replaces the field.
    return () => void dismissAndroidDialogs();
  }, []);
  return null;
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
async function pickOnAndroid(props: DatePickerProps): Promise<Date | null> {
  if (props.mode !== 'datetime') return openAndroidDialog(props.mode, props);
  const date = await openAndroidDialog('date', props);
  return date && openAndroidDialog('time', { ...props, value: date });
}

function openAndroidDialog(
  mode: 'date' | 'time',
  { value, minimumDate, maximumDate }: DatePickerProps,
): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, pickedValue) => resolve(pickedValue),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** `dismiss` rejects when the activity is already gone. */
async function dismissAndroidDialogs(): Promise<void> {
  await Promise.allSettled([DateTimePickerAndroid.dismiss('date'), DateTimePickerAndroid.dismiss('time')]);
}

function clampToRange(value: Date, { minimumDate, maximumDate }: DatePickerProps): Date {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}

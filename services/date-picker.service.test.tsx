import { type AndroidNativeProps, DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { renderAsync, screen } from '@testing-library/react-native';

import { AndroidPicker, type DatePickerProps } from './date-picker.service';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const NOW = new Date('2027-01-09T08:00:00Z');

/** Each dialog returns the next of `answers`; `null` dismisses it. */
async function answerDialogs(answers: (string | null)[], props: Partial<DatePickerProps> = {}) {
  const dialogModes: AndroidNativeProps['mode'][] = [];
  jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ mode, onValueChange, onDismiss }) => {
    const answer = answers[dialogModes.length];
    dialogModes.push(mode);
    if (answer) onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, new Date(answer));
    else onDismiss?.();
  });
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  await renderAsync(
    <AndroidPicker
      mode="datetime"
      value={NOW}
      accessibilityLabel="When"
      colorScheme="light"
      {...callbacks}
      {...props}
    />,
  );
  return { dialogModes, ...callbacks };
}

describe('AndroidPicker', () => {
  it('asks for the date and then the time, and reports one value', async () => {
    const { dialogModes, onChange } = await answerDialogs(['2027-01-08T08:00Z', '2027-01-08T23:30Z']);

    expect(dialogModes).toEqual(['date', 'time']);
    expect(onChange.mock.calls).toEqual([[new Date('2027-01-08T23:30Z')]]);
  });

  it('closes without a change when the time dialog is dismissed', async () => {
    const { onChange, onClose } = await answerDialogs(['2027-01-08T08:00Z', null]);

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses its dialogs when it unmounts', async () => {
    await answerDialogs([]);
    jest.mocked(DateTimePickerAndroid.dismiss).mockClear();

    await screen.unmountAsync();

    expect(jest.mocked(DateTimePickerAndroid.dismiss).mock.calls).toEqual([['date'], ['time']]);
  });

  it('never reports a time after maximumDate', async () => {
    const { onChange } = await answerDialogs(['2027-01-09T23:30Z'], { mode: 'time', maximumDate: NOW });

    expect(onChange).toHaveBeenCalledWith(NOW);
  });
});

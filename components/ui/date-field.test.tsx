import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ConcealmentContext } from '@/hooks/use-is-concealed';
import { renderComponent } from '@/testing/render-component';
import { TestDatePicker } from '@/testing/test-date-picker';

import { DateField } from './date-field';

const VALUE = new Date('2027-01-05T08:00:00Z');

it('reports the value chosen in the picker', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateField label="Start" mode="date" value={VALUE} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: /^Start/ }));
  fireEvent.changeText(screen.getByLabelText('Start'), '2027-01-02T08:00:00Z');

  expect(onChange).toHaveBeenCalledWith(new Date('2027-01-02T08:00:00Z'));
});

it('gives a screen reader its label and its value', async () => {
  await renderComponent(<DateField label="Start" mode="time" value={VALUE} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: /^Start, 8:00\sam$/i })).toBeOnTheScreen();
});

it('never gives the picker a minimumDate after its maximumDate', async () => {
  const range = { minimumDate: new Date('2027-01-05T08:01:00Z'), maximumDate: VALUE };
  await renderComponent(
    <DateField label="Start" mode="date" value={VALUE} onChange={jest.fn()} {...range} />,
  );

  await userEvent.press(screen.getByRole('button', { name: /^Start/ }));

  expect(screen.UNSAFE_getByType(TestDatePicker).props).toMatchObject({
    minimumDate: VALUE,
    maximumDate: VALUE,
  });
});

it('shows no picker beneath the app lock', async () => {
  await renderComponent(
    <ConcealmentContext value>
      <DateField label="Start" mode="date" value={VALUE} onChange={jest.fn()} />
    </ConcealmentContext>,
  );

  await userEvent.press(screen.getByRole('button', { name: /^Start/ }));

  expect(screen.UNSAFE_queryByType(TestDatePicker)).toBeNull();
});

import { act, screen } from '@testing-library/react-native';

import { rescheduleNotifications } from '@/store/prayer/reschedule-notifications';
import { renderComponent } from '@/testing/render-component';
import { setDeviceCalendar } from '@/testing/set-device-calendar';

import { NextPrayerRow } from './next-prayer-row';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T16:13:00Z') });
  setDeviceCalendar({ timeZone: 'Europe/London', uses24hourClock: true });
});
afterEach(() => jest.useRealTimers());

it('moves on to the following prayer when the countdown ends', async () => {
  await renderComponent(<NextPrayerRow />);
  expect(screen.getByRole('button')).toHaveAccessibleName('Maghrib at 16:14, In 1 min');

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByRole('button')).toHaveAccessibleName('Isha at 18:13, In 1 hr 59 min');
});

it('warns when Android may deliver reminders late', async () => {
  const { store, services } = await renderComponent(<NextPrayerRow />);
  services.reminders.hasExactAlarmPermission = false;
  await act(() => store.dispatch(rescheduleNotifications()));

  expect(screen.getByText(/Reminders may arrive late/)).toBeOnTheScreen();
});

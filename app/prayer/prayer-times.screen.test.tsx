import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';

import { rescheduleNotifications } from '@/store/prayer/reschedule-notifications';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { buildCheckIn } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';
import { setDeviceCalendar } from '@/testing/set-device-calendar';

import { PrayerTimesScreen } from './prayer-times.screen';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T15:02:00Z') });
  setDeviceCalendar({ timeZone: 'Europe/London', uses24hourClock: true });
});
afterEach(() => jest.useRealTimers());

it('shows the five times and the Hijri date with accessible controls', async () => {
  await renderComponent(<PrayerTimesScreen />);

  expect(screen.getAllByRole('button', { name: /at \d\d:\d\d, At the time/ })).toHaveLength(5);
  expect(screen.getByText('1 Sha‘ban 1448 AH')).toBeOnTheScreen();
  expectAccessibleControls();
});

it('counts down to the next prayer', async () => {
  await renderComponent(<PrayerTimesScreen />);
  expect(screen.getByText('Maghrib 16:14')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('In 1 hr 11 min')).toBeOnTheScreen();
});

it('turns a reminder off', async () => {
  await renderComponent(<PrayerTimesScreen />);
  await userEvent.press(screen.getByRole('switch', { name: 'Dhuhr reminder' }));

  expect(await screen.findByRole('button', { name: /^Dhuhr.*Reminder off/ })).toBeOnTheScreen();
});

it('keeps a reminder on and says so when the change cannot be saved', async () => {
  await renderComponent(<PrayerTimesScreen />);
  jest.spyOn(AsyncStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  await userEvent.press(screen.getByRole('switch', { name: 'Dhuhr reminder' }));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Dhuhr reminder' })).toBeChecked();
});

it('labels the estimated times of a polar night', async () => {
  await renderComponent(<PrayerTimesScreen />, { profile: { lat: 69.6, lng: 19, tz: 'Europe/Oslo' } });
  expect(screen.getByRole('button', { name: /^Maghrib at .* \(estimate\)/ })).toBeOnTheScreen();
});

it('says that reminders are paused on an excused day', async () => {
  await renderComponent(<PrayerTimesScreen />, {
    records: { checkIns: [buildCheckIn('2027-01-09', { prayersExcused: true })] },
  });
  expect(screen.getByText(/paused for today/)).toBeOnTheScreen();
});

it('asks for a city when the profile has no location', async () => {
  await renderComponent(<PrayerTimesScreen />, { profile: { lat: null, lng: null } });
  expect(screen.getByRole('button', { name: 'Choose your city' })).toBeOnTheScreen();
});

it.each([
  [{ permission: 'denied' }, 'Open settings', 'notifications'],
  [{ hasExactAlarmPermission: false }, 'Open alarm settings', 'exactAlarms'],
])('with %j, offers a route to the system settings', async (deviceState, buttonName, expectedSettings) => {
  const { store, services } = await renderComponent(<PrayerTimesScreen />);
  Object.assign(services.reminders, deviceState);
  await act(() => store.dispatch(rescheduleNotifications()));
  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(services.reminders.openedSettings).toEqual([expectedSettings]);
});

it('stops asking about a time zone change once the user keeps the city', async () => {
  setDeviceCalendar({ timeZone: 'Asia/Riyadh' });
  await renderComponent(<PrayerTimesScreen />);
  await userEvent.press(screen.getByRole('button', { name: 'Keep this city' }));

  expect(screen.queryByText('Your time zone changed')).toBeNull();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeReminders } from '@/dev/services/reminders';
import { getLocalTime } from '@/domain/local-date';
import { enqueueWrite } from '@/store/outbox/enqueue-write';
import { emitAppState } from '@/testing/emit-app-state';
import { renderApp } from '@/testing/render-app';
import { renderComponent } from '@/testing/render-component';
import { setDeviceCalendar } from '@/testing/set-device-calendar';

import { ReminderEffects } from './reminder-effects';

async function renderEffects() {
  const result = await renderComponent(<ReminderEffects />, { profile: { checkInReminderTime: '21:00' } });
  const { reminders } = result.services;
  const findTrigger = (id: string) =>
    reminders.scheduled.find((notification) => notification.id === id)!.triggerAt;
  await waitFor(() => expect(reminders.scheduled).not.toEqual([]));
  return { ...result, reminders, findTrigger };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-15T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('reschedules when the location changes', async () => {
  const { store, findTrigger } = await renderEffects();
  const changes = { lat: 24.8607, lng: 67.0011, tz: 'Asia/Karachi' };
  await act(() => store.dispatch(enqueueWrite({ type: 'updateProfile', changes })));

  await waitFor(() => expect(getLocalTime(findTrigger('asr-2027-01-15'), 'Asia/Karachi')).toBe('15:44'));
});

it('reschedules on return to the foreground in another time zone', async () => {
  const { findTrigger } = await renderEffects();
  setDeviceCalendar({ timeZone: 'Asia/Riyadh' });
  await emitAppState('active');

  await waitFor(() => expect(getLocalTime(findTrigger('checkIn-2027-01-15'), 'Asia/Riyadh')).toBe('21:00'));
});

it.each([
  ['prayerTimes', 'PrayerTimes', undefined],
  ['checkIn', 'CheckIn', undefined],
  ['partner', 'Tabs', { screen: 'Community', params: { section: 'partner' } }],
] as const)('opens the screen of a tapped %s notification', async (target, routeName, params) => {
  const { reminders, onNavigate } = await renderEffects();
  act(() => reminders.simulateTap(target));

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

it('opens the prayer screen when a prayer reminder launched the app', async () => {
  const reminders = new FakeReminders();
  jest.spyOn(reminders, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener('prayerTimes');
    return jest.fn();
  });
  await renderApp('Home', { services: { reminders } });

  expect(await screen.findByRole('switch', { name: 'Fajr reminder' })).toBeOnTheScreen();
});

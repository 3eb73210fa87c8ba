import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getLocalTime } from '@/domain/local-date';
import { enqueueWrite } from '@/store/outbox/enqueue-write';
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
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { findTrigger } = await renderEffects();
  setDeviceCalendar({ timeZone: 'Asia/Riyadh' });
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  await waitFor(() => expect(getLocalTime(findTrigger('checkIn-2027-01-15'), 'Asia/Riyadh')).toBe('21:00'));
});

it('opens the prayer screen from a prayer reminder', async () => {
  const { reminders, onNavigate } = await renderEffects();
  act(() => reminders.simulateTap('prayerTimes'));

  expect(onNavigate).toHaveBeenCalledWith('PrayerTimes', undefined);
});

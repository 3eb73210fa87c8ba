import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { selectProfile } from '@/store/records/profile.selectors';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';
import { setDeviceCalendar } from '@/testing/set-device-calendar';

import { CheckInReminderRow } from './check-in-reminder-row';

async function openSheet(checkInReminderTime: string | null) {
  const { store, services } = await renderComponent(<CheckInReminderRow />, {
    profile: { checkInReminderTime },
  });
  await pressButton(/^Check-in reminder/);
  return { services, getReminderTime: () => selectProfile(store.getState())?.checkInReminderTime };
}

const toggleReminder = async () => fireEventAsync.press(await screen.findByRole('switch'));

it('schedules reminders when turned on', async () => {
  const { services } = await openSheet(null);
  await toggleReminder();
  await waitFor(() =>
    expect(services.reminders.scheduled).toContainEqual(expect.objectContaining({ target: 'checkIn' })),
  );
});

it('stores the chosen time as the device’s wall-clock time', async () => {
  setDeviceCalendar({ timeZone: 'Asia/Karachi' });
  const { getReminderTime } = await openSheet('21:00');

  await pressButton(/^Time/);
  await fireEventAsync.changeText(screen.getByLabelText('Time'), '2027-01-09T02:30:00Z');

  await waitFor(() => expect(getReminderTime()).toBe('07:30'));
});

it('clears the time when turned off', async () => {
  const { getReminderTime } = await openSheet('21:00');
  await toggleReminder();
  await waitFor(() => expect(getReminderTime()).toBeNull());
});

import { screen, userEvent } from '@testing-library/react-native';

import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';
import { setDeviceCalendar } from '@/testing/set-device-calendar';

import { PrayerSettingsScreen } from './prayer-settings.screen';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-15T06:00:00Z') });
  setDeviceCalendar({ timeZone: 'Asia/Karachi', uses24hourClock: true });
  await renderComponent(<PrayerSettingsScreen />, {
    profile: {
      lat: 24.8607,
      lng: 67.0011,
      countryCode: 'PK',
      tz: 'Asia/Karachi',
      prayerAdjustments: { fajr: 30, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
    },
  });
});
afterEach(() => jest.useRealTimers());

it('gives every control a role and a label', () => {
  expectAccessibleControls();
});

it('shows the adjusted time at once', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Increase Asr adjustment' }));
  expect(await screen.findByText('15:45')).toBeOnTheScreen();
});

it('limits an adjustment to 30 minutes', () => {
  expect(screen.getByRole('button', { name: 'Increase Fajr adjustment' })).toBeDisabled();
});

it("suggests the method of the location's country", async () => {
  await userEvent.press(screen.getByRole('button', { name: /^Method/ }));
  expect(await screen.findByRole('radio', { name: /Karachi, Suggested for you/ })).toBeOnTheScreen();
});

it('applies Hanafi Asr', async () => {
  await userEvent.press(screen.getByRole('button', { name: /^Method/ }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Hanafi Asr' }));
  expect(await screen.findByText('16:28')).toBeOnTheScreen();
});

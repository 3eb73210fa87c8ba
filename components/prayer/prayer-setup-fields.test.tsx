import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { EMPTY_PRAYER_SETUP } from '@/domain/prayer-setup';
import type { Madhhab } from '@/domain/source';
import type { PositionResult } from '@/services/location.service';
import { renderComponent } from '@/testing/render-component';

import { PrayerSetupFields } from './prayer-setup-fields';

const DEARBORN: PositionResult = { status: 'found', position: { lat: 42.3223, lng: -83.1763 } };

function ControlledFields({ madhhab = 'sunni' }: { madhhab?: Madhhab }) {
  const [value, setValue] = useState(EMPTY_PRAYER_SETUP);
  return <PrayerSetupFields value={value} onChange={setValue} madhhab={madhhab} />;
}

async function pickCity(query: string, cityLabel: string) {
  await userEvent.press(screen.getByHintText('Search for a city'));
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
  await userEvent.press(await screen.findByRole('button', { name: cityLabel }));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-15T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['sunni', 'ISNA', /^Maghrib at 5:25/],
  ['shia', 'Jafari', /^Maghrib at 5:45/],
] as const)(
  "previews today's times for a %s user with the %s method",
  async (madhhab, methodName, maghribLabel) => {
    await renderComponent(<ControlledFields madhhab={madhhab} />);
    await pickCity('dearborn', 'Dearborn, Michigan, US');

    expect(screen.getByText(methodName)).toBeOnTheScreen();
    expect(screen.getByLabelText(maghribLabel)).toBeOnTheScreen();
  },
);

it("names the device's position after its city", async () => {
  const { services } = await renderComponent(<ControlledFields />);
  services.location.result = DEARBORN;
  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByRole('button', { name: 'Dearborn, Michigan, US' })).toBeOnTheScreen();
});

it('asks for a city when location is denied', async () => {
  await renderComponent(<ControlledFields />);
  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Choose your city instead/);
});

it('keeps a city that was picked while the position was pending', async () => {
  const { services } = await renderComponent(<ControlledFields />);
  jest
    .spyOn(services.location, 'requestPosition')
    .mockReturnValue(new Promise((resolve) => setTimeout(() => resolve(DEARBORN), 10_000)));
  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await pickCity('najaf', 'Najaf, Iraq');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByHintText('Search for a city')).toHaveAccessibleName('Najaf, Iraq');
});

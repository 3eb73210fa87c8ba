import type { PrayerLocation } from '@/domain/prayer-location';
import { selectUnconfirmedWrites } from '@/store/outbox/outbox.selectors';
import { selectProfile } from '@/store/records/profile.selectors';
import { createTestStore } from '@/testing/create-test-store';
import { setDeviceCalendar } from '@/testing/set-device-calendar';

import { refreshStaleLocation, saveLocation, selectIsLocationStale } from './prayer-location';

const OSLO = { city: 'Oslo, Norway', countryCode: 'NO', lat: 59.9139, lng: 10.7522, tz: 'Europe/Oslo' };

async function simulateTravelToMakkah(source: PrayerLocation['source']) {
  const { store, services } = await createTestStore();
  setDeviceCalendar({ timeZone: 'Europe/Oslo' });
  await store.dispatch(saveLocation({ ...OSLO, source }));
  setDeviceCalendar({ timeZone: 'Asia/Riyadh' });
  services.location.result = { status: 'found', position: { lat: 21.4225, lng: 39.8262 } };
  return { store, services };
}

it('sends only rounded coordinates to the server', async () => {
  const { store } = await createTestStore();
  await store.dispatch(saveLocation({ ...OSLO, source: 'device' }));

  expect(selectUnconfirmedWrites(store.getState())).toEqual([
    { type: 'updateProfile', changes: { ...OSLO, lat: 59.9, lng: 10.8 } },
  ]);
});

it("follows the device's position after a time zone change", async () => {
  const { store } = await simulateTravelToMakkah('device');
  await store.dispatch(refreshStaleLocation());

  expect(selectProfile(store.getState())).toMatchObject({
    city: 'Makkah, Saudi Arabia',
    lat: 21.4,
    tz: 'Asia/Riyadh',
  });
});

it('updates the country, which selects the emergency number, with the location', async () => {
  const { store } = await simulateTravelToMakkah('device');

  await store.dispatch(refreshStaleLocation());

  expect(selectProfile(store.getState())?.countryCode).toBe('SA');
});

it('names a position far from every city as near the closest one', async () => {
  const { store, services } = await simulateTravelToMakkah('device');
  services.location.result = { status: 'found', position: { lat: 21, lng: 48 } };

  expect((await store.dispatch(refreshStaleLocation()))?.city).toMatch(/^Near .+, Saudi Arabia$/);
});

it('never replaces a city that the user picked', async () => {
  const { store } = await simulateTravelToMakkah('cityList');
  await store.dispatch(refreshStaleLocation());

  expect(selectProfile(store.getState())?.city).toBe('Oslo, Norway');
});

it.each(['denied', 'unavailable'] as const)(
  'keeps the location stale when the position is %s',
  async (status) => {
    const { store, services } = await simulateTravelToMakkah('device');
    services.location.result = { status };
    await store.dispatch(refreshStaleLocation());

    expect(selectIsLocationStale(store.getState(), 'Asia/Riyadh', new Date())).toBe(true);
  },
);

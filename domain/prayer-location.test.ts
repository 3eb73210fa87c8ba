import {
  hasTimeZoneChanged,
  type PrayerLocation,
  resolvePrayerSettings,
  toProfileLocation,
} from './prayer-location';

const location: PrayerLocation = {
  city: 'Oslo, Norway',
  countryCode: 'NO',
  lat: 59.9139,
  lng: 10.7522,
  tz: 'Europe/Oslo',
  source: 'device',
};
const profile = { ...toProfileLocation(location), calcMethod: 'Jafari', asrMethod: 'standard' } as const;

it('rounds the coordinates for the profile to one decimal', () => {
  expect(toProfileLocation(location)).toEqual({
    city: 'Oslo, Norway',
    countryCode: 'NO',
    lat: 59.9,
    lng: 10.8,
    tz: 'Europe/Oslo',
  });
});

it("computes from the device's precise position while it matches the profile", () => {
  expect(resolvePrayerSettings(profile, location)).toMatchObject({ lat: 59.9139, lng: 10.7522 });
});

it('follows the profile after another device changes the location', () => {
  expect(resolvePrayerSettings({ ...profile, lat: 63.4, lng: 10.4 }, location)).toMatchObject({
    lat: 63.4,
    lng: 10.4,
  });
});

it('has no settings for a profile without coordinates', () => {
  expect(resolvePrayerSettings({ ...profile, lat: null, lng: null }, null)).toBeNull();
});

it.each([
  ['travel to another offset', 'Asia/Riyadh', 'Europe/London', 'Europe/London', true],
  ['travel within one offset', 'Europe/Madrid', 'Europe/Oslo', 'Europe/Oslo', true],
  ['a new device abroad', 'Asia/Riyadh', 'Europe/London', null, true],
  ['a location that the user kept', 'Asia/Riyadh', 'Europe/London', 'Asia/Riyadh', false],
  ['a return home', 'Europe/London', 'Europe/London', 'Asia/Riyadh', false],
  ['another id of the same zone', 'Asia/Calcutta', 'Asia/Kolkata', null, false],
])('decides whether to ask about the city after %s', (_, device, locationTimeZone, confirmed, expected) => {
  expect(hasTimeZoneChanged({ device, location: locationTimeZone, confirmed }, new Date('2027-01-15'))).toBe(
    expected,
  );
});

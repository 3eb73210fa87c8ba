import { formatInstant } from './date-format';
import { getLocalTime } from './local-date';

const NOON_UTC = new Date('2027-01-09T12:00:00Z');
const DEVICE_TIME_ZONE = 'America/Los_Angeles';
const UNLISTED_TIME_ZONES = ['Asia/Kolkata', 'US/Pacific'];

// Hermes on iOS accepts only the ids in NSTimeZone.knownTimeZoneNames.
beforeEach(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    const timeZone = options?.timeZone ?? DEVICE_TIME_ZONE;
    if (UNLISTED_TIME_ZONES.includes(timeZone))
      throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, { ...options, timeZone });
  });
});

afterEach(() => jest.restoreAllMocks());

it('computes the local time in a zone that the system lists under another id', () => {
  expect(getLocalTime(NOON_UTC, 'Asia/Kolkata')).toBe('17:30');
});

it('formats a time in a zone that the system lists under another id', () => {
  const settings = { locale: 'en-GB', timeZone: 'Asia/Kolkata', uses24HourClock: true };

  expect(formatInstant(NOON_UTC, 'time', settings)).toBe('17:30');
});

it("uses the device's zone for an id that the system does not list", () => {
  expect(getLocalTime(NOON_UTC, 'US/Pacific')).toBe('04:00');
});

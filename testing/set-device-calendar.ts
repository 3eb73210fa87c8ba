import { getCalendars } from 'expo-localization';

/** Sets what the phone's date and time settings report. Each test starts with the defaults. */
export function setDeviceCalendar({ timeZone = 'UTC', uses24hourClock = false } = {}) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ calendar: null, firstWeekday: null, timeZone, uses24hourClock }]);
}

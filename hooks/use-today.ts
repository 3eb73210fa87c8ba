import { getLocalDate, type LocalDate } from '@/domain/local-date';
import { getDeviceTimeZone } from '@/services/device-calendar';

import { useClockSelector } from './use-clock-selector';

/** The calendar date in `timeZone`, by default the device's. */
export function useToday(timeZone?: string): LocalDate {
  return useClockSelector((now) => getLocalDate(now, timeZone ?? getDeviceTimeZone()));
}

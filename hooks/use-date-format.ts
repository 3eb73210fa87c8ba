import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { type DateStyle, formatInstant } from '@/domain/date-format';

import { useTimeZone } from './use-time-zone';

export interface DateFormat {
  /** Formats an instant in `timeZone`, by default the device's. */
  formatDate: (instant: Date | string, style: DateStyle, timeZone?: string) => string;
  /** Formats a YYYY-MM-DD calendar date. */
  formatLocalDate: (localDate: string, style: DateStyle) => string;
}

/** The interface is English, so only an English device locale is followed. */
const DEFAULT_LOCALE = 'en-GB';
/** Excludes the regions whose default calendar, on some systems, is not the Gregorian one. */
const SUPPORTED_LOCALE = /^en-(?!AF|IR|SA|TH)[A-Z]{2}/;

export function useDateFormat(): DateFormat {
  const deviceTimeZone = useTimeZone();
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(() => {
    const locale = SUPPORTED_LOCALE.exec(languageTag)?.[0] ?? DEFAULT_LOCALE;
    const formatDate: DateFormat['formatDate'] = (instant, style, timeZone = deviceTimeZone) =>
      formatInstant(new Date(instant), style, {
        locale,
        timeZone,
        uses24HourClock: uses24hourClock === true,
      });
    return {
      formatDate,
      formatLocalDate: (localDate, style) => formatDate(`${localDate}T12:00:00Z`, style, 'UTC'),
    };
  }, [deviceTimeZone, languageTag, uses24hourClock]);
}

import { createDateTimeFormatter } from './date-time-formatter';

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  shortDate: { day: 'numeric', month: 'short' },
  mediumDate: { day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof FORMAT_OPTIONS;

export interface DateFormatSettings {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
}

// Constructing a formatter costs milliseconds on Hermes.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(instant: Date, style: DateStyle, settings: DateFormatSettings): string {
  const { locale, timeZone, uses24HourClock } = settings;
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const key = [style, locale, timeZone, hourCycle].join();
  const formatter =
    formatters.get(key) ?? createDateTimeFormatter(locale, timeZone, { ...FORMAT_OPTIONS[style], hourCycle });
  formatters.set(key, formatter);
  return formatter.format(instant);
}

/** Formats a duration as m:ss. */
export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

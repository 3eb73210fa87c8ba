import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { PrayerOccurrence } from '@/domain/prayer-times';

import { useDateFormat } from './use-date-format';

interface PrayerFormat {
  formatTime: (instant: Date) => string;
  /** Omits am and pm, which a prayer's name implies. */
  formatShortTime: (instant: Date) => string;
  /** The prayer's name and time, and whether the time is an estimate. */
  describePrayer: (occurrence: PrayerOccurrence) => string;
  formatCountdown: (occurrence: PrayerOccurrence, now: Date) => string;
}

/** `timeZone` is that of the prayer location. */
export function usePrayerFormat(timeZone: string): PrayerFormat {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatTime = (instant: Date): string => formatDate(instant, 'time', timeZone);

  return {
    formatTime,
    formatShortTime: (instant) => formatTime(instant).replace(/\D+$/, ''),
    describePrayer: ({ prayer, startAt, isEstimated }) =>
      t(isEstimated ? 'prayer.estimatedPrayerAt' : 'prayer.prayerAt', {
        prayer: t(`prayer.names.${prayer}`),
        time: formatTime(startAt),
      }),
    formatCountdown({ startAt }, now) {
      const minuteCount = Math.ceil((startAt.getTime() - now.getTime()) / millisecondsInMinute);
      const hours = Math.floor(minuteCount / minutesInHour);
      const minutes = minuteCount % minutesInHour;
      if (hours === 0) return t('prayer.countdown.minutes', { minutes });
      if (minutes === 0) return t('prayer.countdown.hours', { hours });
      return t('prayer.countdown.hoursAndMinutes', { hours, minutes });
    },
  };
}

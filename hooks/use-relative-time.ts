import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from './use-date-format';
import { useNow } from './use-now';

/** Returns a formatter that gives "12 min ago" within a day, and the date after that. */
export function useRelativeTime(): (instant: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const now = useNow();

  return (instant) => {
    const minuteCount = differenceInMinutes(now, instant);
    if (minuteCount < 1) return t('common.justNow');
    if (minuteCount < minutesInHour) return t('community.elapsed.minutes', { count: minuteCount });
    if (minuteCount >= minutesInDay) return formatDate(instant, 'shortDate');
    return t('community.elapsed.hours', { count: Math.floor(minuteCount / minutesInHour) });
  };
}

import { useTranslation } from 'react-i18next';

import { useDateFormat } from './use-date-format';

interface PatternFormat {
  /** Returns "10 pm" or "22:00", as the device's clock setting requires. */
  formatHour: (hour: number) => string;
  /** Returns "Fridays and Saturdays" for [5, 6]. */
  formatWeekdays: (weekdays: readonly number[]) => string;
}

export function usePatternFormat(): PatternFormat {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const weekdayNames = t('programme.patterns.weekdays.names', { returnObjects: true });
  return {
    formatHour: (hour) =>
      formatDate(new Date(Date.UTC(2000, 0, 1, hour)), 'time', 'UTC').replace(/:00(?=\s)/, ''),
    formatWeekdays: (weekdays) =>
      weekdays.map((weekday) => weekdayNames[weekday]).join(t('programme.patterns.weekdays.separator')),
  };
}

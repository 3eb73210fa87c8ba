import { useTranslation } from 'react-i18next';

import { getMoodAppearance } from '@/constants/moods';
import { countDaysBetween, type LocalDate } from '@/domain/local-date';
import type { CheckIn } from '@/store/records/record-types';

import { useDateFormat } from './use-date-format';
import { useTriggerLabel } from './use-trigger-label';

/** An older date is shown with its year. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export type EntryDescription = Record<'date' | 'answers' | 'triggers', string>;

export function useEntryDescription(checkIn: CheckIn, today: LocalDate): EntryDescription {
  const { t } = useTranslation();
  const { formatLocalDate } = useDateFormat();
  const getTriggerLabel = useTriggerLabel();

  function describeDate(): string {
    const ageDays = countDaysBetween(checkIn.localDate, today);
    if (ageDays === 0) return t('common.today');
    if (ageDays === 1) return t('common.yesterday');
    return formatLocalDate(checkIn.localDate, ageDays > MAX_DAYS_WITHOUT_YEAR ? 'longDate' : 'weekdayDate');
  }

  return {
    date: describeDate(),
    answers: t('journal.entry.answers', {
      mood: t(getMoodAppearance(checkIn.mood).labelKey),
      urge: checkIn.urge,
      prayers: checkIn.prayersExcused
        ? t('journal.entry.excused')
        : t('journal.entry.prayers', { count: checkIn.prayersKept }),
    }),
    triggers: checkIn.triggers.map(getTriggerLabel).join(' · '),
  };
}

import { addLocalDays, type LocalDate } from './local-date';

export interface ReminderPauseInput {
  checkIns: readonly { localDate: LocalDate; prayersExcused?: boolean }[];
  /** The date after an excused one, when the user chose to pause it too. */
  extendedPauseDate?: LocalDate | null;
}

/** Says why `localDate` has no prayer reminders. Its own check-in overrides an extension. */
export function findPauseReason(
  { checkIns, extendedPauseDate }: ReminderPauseInput,
  localDate: LocalDate,
): 'excused' | 'extended' | null {
  const checkIn = checkIns.find((candidate) => candidate.localDate === localDate);
  if (checkIn) return checkIn.prayersExcused ? 'excused' : null;
  if (localDate !== extendedPauseDate) return null;
  const previousCheckIn = checkIns.find((candidate) => candidate.localDate === addLocalDays(localDate, -1));
  return previousCheckIn?.prayersExcused ? 'extended' : null;
}

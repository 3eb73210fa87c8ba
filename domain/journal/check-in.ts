import { addLocalDays, getInstantAt, type LocalDate } from '@/domain/local-date';

export const MAX_MOOD = 5;

const MAX_JOURNAL_CHARACTERS = 2_000;
const MAX_MERGED_JOURNAL_CHARACTERS = 20_000;

/** Only a merge of two devices' texts exceeds the regular limit, and its result must stay editable. */
export function getJournalLimit(previousCharacterCount: number): number {
  return previousCharacterCount > MAX_JOURNAL_CHARACTERS
    ? MAX_MERGED_JOURNAL_CHARACTERS
    : MAX_JOURNAL_CHARACTERS;
}

/** A save can run just after midnight, before the form changes date. The server would refuse that time. */
export function clampToLocalDate(instant: Date, localDate: LocalDate, timeZone: string): Date {
  const nextMidnight = getInstantAt(addLocalDays(localDate, 1), '00:00', timeZone);
  return new Date(Math.min(instant.getTime(), nextMidnight.getTime() - 1));
}

import { countDaysBetween, type LocalDate } from '@/domain/local-date';
import type { Madhhab, Source, SourceTopic } from '@/domain/source';

import { isInMadhhab } from './source-filters';

const EPOCH_DATE = '1970-01-01';
const MAX_TRANSLATION_LENGTH = 220;
/** A prime above any catalogue size: it visits every candidate once a cycle and separates neighbours. */
const STRIDE = 7919;
/** Someone else may see Home, and these topics hint at the habit. */
const REVEALING_TOPICS: SourceTopic[] = ['gaze', 'chastity'];

/** A source with a note needs its context, which the card on Home does not show. */
function isSuitableForHome(source: Source): boolean {
  return (
    !source.isCautionary &&
    source.note === null &&
    source.translation.length <= MAX_TRANSLATION_LENGTH &&
    !source.topics.some((topic) => REVEALING_TOPICS.includes(topic))
  );
}

export function selectDailySource(
  sources: readonly Source[],
  localDate: LocalDate,
  madhhab: Madhhab,
): Source | undefined {
  const candidates = sources.filter((source) => isInMadhhab(source, madhhab) && isSuitableForHome(source));
  return candidates[(countDaysBetween(EPOCH_DATE, localDate) * STRIDE) % candidates.length];
}

export const SOURCE_KINDS = ['quran', 'hadith', 'dua'] as const;
export const SOURCE_TOPICS = [
  'repentance',
  'hope',
  'patience',
  'mercy',
  'urges',
  'dhikr',
  'prayer',
  'habits',
  'anxiety',
  'loneliness',
  'shame',
  'gaze',
  'chastity',
  'companionship',
  'gratitude',
] as const;

export type SourceKind = (typeof SOURCE_KINDS)[number];
export type SourceTopic = (typeof SOURCE_TOPICS)[number];
export type Madhhab = 'sunni' | 'shia';
export type NarrationCollection =
  'bukhari' | 'muslim' | 'tirmidhi' | 'abudawud' | 'ibnmajah' | 'kafi' | 'nahj' | 'sahifa' | 'kumayl';

export interface Source {
  /** `collection` and `number` joined by hyphens, with a suffix when a citation has several excerpts. */
  id: string;
  kind: SourceKind;
  collection: 'quran' | NarrationCollection;
  number: string;
  /** Editorial one-line summary; never presented as scripture. */
  title: string;
  /** A line break separates the ayat of a Quran passage, here and in `translation`. */
  arabic: string;
  /** Present on every record of kind `dua`, and on a hadith that teaches a dhikr. */
  transliteration: string | null;
  translation: string;
  translationCredit: string;
  /** Full citation, such as "Quran, Surah Az-Zumar 39:53". */
  ref: string;
  /** Citation that fits a chip, such as "Az-Zumar 39:53". */
  shortRef: string;
  speaker: string | null;
  narrator: string | null;
  /** Grade and grader; null for the Quran and for collections without per-text grades. */
  grading: string | null;
  madhhab: Madhhab | 'both';
  topics: SourceTopic[];
  /** Context or a disputed grade that the reader needs in order to understand the text fairly. */
  note: string | null;
  /** The sex that the text addresses; null when it addresses everyone. */
  audience: 'man' | 'woman' | null;
  isExcerpt: boolean;
  /** Cautionary sources are excluded from SOS, the relapse sheet, Home and the companion. */
  isCautionary: boolean;
}

/** Tanzil puts a space before each pause mark, where a line break would separate it from its word. */
const SPACE_BEFORE_PAUSE_MARK = / (?=[\u06d6-\u06db])/g;

export function getDisplayArabic(source: Source): string {
  return source.arabic.replace(SPACE_BEFORE_PAUSE_MARK, '\u00a0');
}

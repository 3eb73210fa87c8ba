import type { NarrationCollection, SourceTopic } from '@/domain/source';

export interface CatalogueEntry {
  number: string;
  idSuffix?: string;
  title: string;
  topics: SourceTopic[];
  isDua?: true;
  transliteration?: string;
  note?: string;
  audience?: 'man' | 'woman';
  isCautionary?: true;
}

export interface QuranExcerpt {
  /** Inclusive, 1-based range of the space-separated Arabic tokens; a pause mark is a token. */
  tokenRange: [number, number];
  /** The first and the last words of the excerpt in the translation. */
  translationBounds: [string, string];
}

export interface QuranEntry extends CatalogueEntry {
  /** Final punctuation of each ayah's translation, which quran-json drops. The default is a full stop. */
  endings?: string[];
  excerpt?: QuranExcerpt;
}

export type Speaker = 'prophet' | 'ali' | 'sajjad' | 'baqir' | 'sadiq' | 'baqirOrSadiq' | 'kazim' | 'rida';

export interface NarrationEntry extends CatalogueEntry {
  collection: NarrationCollection;
  book?: string;
  speaker?: Speaker;
  narrator?: string;
  grade?: 'Sahih' | 'Hasan' | 'Muwaththaq';
  arabic: string;
  translation: string;
  /** Set when `arabic` is the speaker's whole saying; every other entry is labelled as an excerpt. */
  isComplete?: true;
}

import { normalizeDigits } from '@/domain/text';

/** Latin accents, Arabic vowel marks and tatweel, and apostrophes, which keyboards type differently. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640'‘’]/g;
const EXCERPT_LEADING_WORD_COUNT = 6;

/** Removes differences of case, accent and digit form. Every script and emoji stays searchable. */
export function foldText(text: string): string {
  return normalizeDigits(text).normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns a function that lists the items containing every term. The first search builds the index. */
export function createTextSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (terms: readonly string[]) => readonly Item[] {
  let foldedTexts: string[] | undefined;
  return (terms) => {
    if (terms.length === 0) return items;
    foldedTexts ??= items.map((item) => foldText(getText(item)));
    return items.filter((_, index) => terms.every((term) => foldedTexts?.[index]?.includes(term)));
  };
}

/** Returns `text` on one line, starting shortly before the first word that contains one of `terms`. */
export function buildExcerpt(text: string, terms: readonly string[]): string {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) => terms.some((term) => foldText(word).includes(term)));
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  return (startIndex > 0 ? '… ' : '') + words.slice(startIndex).join(' ');
}

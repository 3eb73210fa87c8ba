import Fuse from 'fuse.js/basic';

import type { Source } from '@/domain/source';

import { listReferenceNumbers, listSearchKeywords } from './search-keywords';
import { normalizeSearchText } from './search-text';

const MAX_QUERY_LENGTH = 300;
const MAX_TERM_COUNT = 8;
const MIN_FUZZY_TERM_LENGTH = 5;
/** Allows about one wrong letter in four. */
const FUZZY_THRESHOLD = 0.25;
/** Articles and numbering words, which people add to a citation or leave out. */
const STOP_WORDS = /\b(al|the|no|number) /g;

const SEARCH_KEYS = [
  { name: 'reference', weight: 4 },
  { name: 'text', weight: 2 },
  { name: 'keywords', weight: 2 },
  { name: 'context', weight: 1 },
] as const;

type SearchDocument = Record<(typeof SEARCH_KEYS)[number]['name'], string> & { source: Source };

/** Returns the sources that match every term of `query`, best first. */
export type SourceSearch = (query: string) => Source[];

/** Pads the field with spaces, so that a pattern can be anchored to the start or end of any word. */
function createField(...texts: (string | null)[]): string {
  return ` ${normalizeSearchText(texts.join(' | '))} `;
}

function createDocument(source: Source): SearchDocument {
  return {
    source,
    reference: createField(source.shortRef, ...listReferenceNumbers(source)),
    text: createField(source.title, source.translation, source.transliteration, source.arabic),
    keywords: createField(...listSearchKeywords(source)),
    context: createField(
      source.ref,
      source.speaker,
      source.narrator,
      source.note?.replace(/\d/g, '') ?? null,
    ),
  };
}

/** A number matches whole and a Latin term matches a word's start. Arabic words take prefixes. */
function createExactPattern(term: string): string {
  if (/^\d/.test(term)) return ` ${term} `;
  return /^[a-z]/.test(term) ? ` ${term}` : term;
}

export function createSourceSearch(sources: readonly Source[]): SourceSearch {
  const documents = sources.map(createDocument);
  const options = { keys: [...SEARCH_KEYS], includeScore: true, ignoreLocation: true };
  const exactIndex = new Fuse(documents, { ...options, threshold: 0 });
  const fuzzyIndex = new Fuse(documents, { ...options, threshold: FUZZY_THRESHOLD });

  function scoreTerm(term: string): Map<SearchDocument, number> {
    const exactResults = exactIndex.search(createExactPattern(term));
    const isMisspelled =
      exactResults.length === 0 && term.length >= MIN_FUZZY_TERM_LENGTH && !/\d/.test(term);
    const results = isMisspelled ? fuzzyIndex.search(term) : exactResults;
    return new Map(results.map(({ item, score = 0 }) => [item, score]));
  }

  return (query) => {
    const phrase = normalizeSearchText(query.trim().slice(0, MAX_QUERY_LENGTH));
    if (phrase === '') return [];
    const termScores = phrase.replace(STOP_WORDS, '').split(' ').slice(0, MAX_TERM_COUNT).map(scoreTerm);
    // Fuse scores a term from 0 (best) to 1, so the whole phrase outranks any scattered terms.
    const computeScore = (document: SearchDocument): number =>
      termScores.reduce(
        (total, scores) => total + (scores.get(document) ?? 0),
        document.text.includes(phrase) ? 0 : MAX_TERM_COUNT,
      );
    return documents
      .filter((document) => termScores.every((scores) => scores.has(document)))
      .sort((first, second) => computeScore(first) - computeScore(second))
      .map(({ source }) => source);
  };
}

import { buildExcerpt, createTextSearch, parseSearchTerms } from './journal-search';

const searchTexts = (texts: string[], query: string) =>
  createTextSearch(texts, (text) => text)(parseSearchTerms(query));

it.each([
  ['case and word order', 'Walked after Fajr', '  FAJR walk '],
  ['accents', 'Met him at the café', 'cafe'],
  ['apostrophes', 'I couldn’t sleep', "couldn't"],
  ['Arabic vowel marks and hamza', 'أَسْتَغْفِرُ اللَّهَ', 'استغفر'],
  ['digit forms', 'Day ٣٠', '30'],
])('ignores differences in %s', (_name, text, query) => {
  expect(searchTexts([text, 'other'], query)).toEqual([text]);
});

it.each(['নামাজ', 'молитва', '🌙', '(.*'])('matches %s literally', (query) => {
  expect(searchTexts([`a ${query} b`, 'other'], query)).toEqual([`a ${query} b`]);
});

it('requires every term', () => {
  expect(searchTexts(['a long walk', 'a long night'], 'long night')).toEqual(['a long night']);
});

it('starts the excerpt shortly before a late match', () => {
  expect(buildExcerpt(`${'word '.repeat(200)}Mosque`, ['mosque'])).toBe(`… ${'word '.repeat(6)}Mosque`);
});

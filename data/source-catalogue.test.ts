import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { isInMadhhab } from '@/domain/library/source-filters';
import { type Source, SOURCE_TOPICS } from '@/domain/source';

import { findSource, getSource, listSources } from './source-catalogue';

const APP_DIRECTORIES = ['app', 'components', 'constants', 'data', 'domain', 'hooks', 'navigation', 'store'];
const SOURCE_ID_PATTERN =
  /\b(?:quran|bukhari|muslim|tirmidhi|abudawud|ibnmajah|kafi|nahj-[a-z]+|sahifa|kumayl)-\d[\w-]*/g;

const listIds = (predicate: (source: Source) => boolean) =>
  listSources()
    .filter(predicate)
    .map(({ id }) => id);

function listReferencedSourceIds() {
  return APP_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
      .flatMap(
        (fileName) => readFileSync(path.join(directory, fileName), 'utf8').match(SOURCE_ID_PATTERN) ?? [],
      ),
  );
}

it('contains every source id that the app refers to', () => {
  const sourceIds = listReferencedSourceIds();

  expect(sourceIds).not.toHaveLength(0);
  expect(sourceIds.filter((sourceId) => !findSource(sourceId))).toEqual([]);
});

it('names an unknown id in its error', () => {
  expect(() => getSource('quran-115-1')).toThrow('quran-115-1');
});

it('gives each source its own id', () => {
  expect(listIds((source) => getSource(source.id) !== source)).toEqual([]);
});

it.each<[number, string, (source: Source) => boolean]>([
  [65, 'Quran passages', ({ kind }) => kind === 'quran'],
  [40, 'Sunni hadith', ({ kind, madhhab }) => kind === 'hadith' && madhhab === 'sunni'],
  [25, 'Shia hadith', ({ kind, madhhab }) => kind === 'hadith' && madhhab === 'shia'],
  [30, 'duas', ({ kind }) => kind === 'dua'],
])('holds at least %i %s', (minimumCount, _name, predicate) => {
  expect(listIds(predicate).length).toBeGreaterThanOrEqual(minimumCount);
});

it.each(['sunni', 'shia'] as const)('has three sources on every topic for a %s member', (madhhab) => {
  const sparseTopics = SOURCE_TOPICS.filter(
    (topic) => listIds((source) => isInMadhhab(source, madhhab) && source.topics.includes(topic)).length < 3,
  );

  expect(sparseTopics).toEqual([]);
});

it('has a transliteration for every dua', () => {
  expect(listIds(({ kind, transliteration }) => kind === 'dua' && !transliteration)).toEqual([]);
});

it('has vowel marks on every Arabic word', () => {
  const isUnvowelled = (word: string) => /[\u0621-\u064a]/.test(word) && !/[\u064b-\u0652]/.test(word);

  expect(listIds(({ arabic }) => arabic.split(/\s/).some(isUnvowelled))).toEqual([]);
});

it('names the grade and the grader of every text from a graded collection', () => {
  const ungradedCollections = ['quran', 'nahj', 'sahifa', 'kumayl'];
  const gradingPattern = /^(Sahih|Hasan|Muwaththaq) \((al-\w+|Muslim)\)$/;

  expect(
    listIds(
      ({ collection, grading }) =>
        !ungradedCollections.includes(collection) && !gradingPattern.test(grading ?? ''),
    ),
  ).toEqual([]);
});

it('leaves no part of a citation undefined', () => {
  expect(listIds(({ ref }) => ref.includes('undefined'))).toEqual([]);
});

it('ends every translation with punctuation', () => {
  expect(listIds(({ translation }) => !/[.…]["”]?$/.test(translation))).toEqual([]);
});

it('closes every quotation that a translation opens', () => {
  expect(listIds(({ translation }) => (translation.match(/["“”]/g) ?? []).length % 2 === 1)).toEqual([]);
});

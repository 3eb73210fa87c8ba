import { listSources } from '@/data/source-catalogue';

import { createSourceSearch } from './source-search';

const searchSources = createSourceSearch(listSources());
const searchIds = (query: string) => searchSources(query).map(({ id }) => id);

it.each([
  ['39:53', 'quran-39-53'],
  ['٣٩:٥٣', 'quran-39-53'],
  ['  Quran 39 : 53 ', 'quran-39-53'],
  ['39.53', 'quran-39-53'],
  ['zumar 53', 'quran-39-53'],
  ['94:6', 'quran-94-5-6'],
  ['bukhari 6306', 'bukhari-6306'],
  ['Sahih al-Bukhari #6306', 'bukhari-6306'],
  ['Bukhari, hadith no. 6412', 'bukhari-6412'],
  ['bokhari6306', 'bukhari-6306'],
  ['muslim 2721', 'muslim-2721a'],
  ['abu daud 1521', 'abudawud-1521'],
  ['kafi 2:1:191:1', 'kafi-2-1-191-1'],
  ['kafi 2:1:109', 'kafi-2-1-109-3'],
])('finds only the cited source for the reference "%s"', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it('finds every source by the citation on its card', () => {
  const missedSources = listSources().filter(({ id, shortRef }) => !searchIds(shortRef).includes(id));

  expect(missedSources).toEqual([]);
});

it.each(['39:54', 'bukhari 6305', '9:53'])('never offers a similar number for "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});

it.each(['tawba', 'tawbah', 'taubah', 'TAUBA', 'التوبة'])(
  'finds every source on repentance for "%s"',
  (query) => {
    const expectedIds = listSources()
      .filter(({ topics }) => topics.includes('repentance'))
      .map(({ id }) => id);

    expect(searchIds(query)).toEqual(expect.arrayContaining(expectedIds));
  },
);

it.each([
  ['do not despair of the mercy', 'quran-39-53'],
  ['jugular vein', 'quran-50-16'],
  ['لا تقنطوا من رحمة الله', 'quran-39-53'],
  ['إِنَّ مَعَ الْعُسْرِ يُسْرًا', 'quran-94-5-6'],
  ['ان الله مع الصابرين', 'quran-2-153'],
  ['إن الصلاة تنهى', 'quran-29-45'],
  ['فاذکرونی', 'quran-2-152'],
  ['hasbunallah', 'quran-3-173-dhikr'],
  ['ya muqallibal quloob', 'tirmidhi-3522'],
  ['sayyid al-istighfar', 'bukhari-6306'],
])('ranks the quoted source first for "%s"', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it('tolerates a misspelled word', () => {
  expect(searchIds('forgivness')).toContain('quran-4-110');
});

it.each(['pizza', '???', '(.*[', 'x y '.repeat(50_000)])('finds nothing for unrelated input %#', (query) => {
  expect(searchIds(query)).toEqual([]);
});

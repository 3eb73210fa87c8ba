import { getSource } from '@/data/source-catalogue';

import { filterSources, NO_FILTERS, type SourceFilters } from './source-filters';

const sources = ['quran-39-53', 'bukhari-6306', 'kafi-2-1-47-5'].map(getSource);

const filterIds = (filters: Partial<SourceFilters>, bookmarkedIds: string[] = []) =>
  filterSources(sources, { ...NO_FILTERS, ...filters }, new Set(bookmarkedIds)).map(({ id }) => id);

it('keeps the Quran and the chosen madhhab', () => {
  expect(filterIds({ madhhab: 'shia' })).toEqual(['quran-39-53', 'kafi-2-1-47-5']);
});

it('applies topic and kind together', () => {
  expect(filterIds({ category: 'repentance', kind: 'dua' })).toEqual(['bukhari-6306']);
});

it('keeps a bookmark from the other madhhab', () => {
  expect(filterIds({ category: 'saved', madhhab: 'shia' }, ['bukhari-6306'])).toEqual(['bukhari-6306']);
});

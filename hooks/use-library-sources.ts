import { useMemo } from 'react';

import { listSources } from '@/data/source-catalogue';
import { filterSources, type SourceFilters } from '@/domain/library/source-filters';
import { createSourceSearch, type SourceSearch } from '@/domain/library/source-search';
import type { Source } from '@/domain/source';

import { useBookmarks } from './use-synced-records';

export type EmptyReason = 'bookmarks' | 'query' | 'filters';

interface LibrarySources {
  sources: Source[];
  /** The cause to report when `sources` is empty. */
  emptyReason: EmptyReason;
}

let sourceSearch: SourceSearch | undefined;

/** Builds the index on the first query, never at start-up. */
function searchCatalogue(query: string): readonly Source[] {
  if (query.trim() === '') return listSources();
  sourceSearch ??= createSourceSearch(listSources());
  return sourceSearch(query);
}

export function useLibrarySources(query: string, filters: SourceFilters): LibrarySources {
  const bookmarks = useBookmarks();
  const matches = useMemo(() => searchCatalogue(query), [query]);
  const sources = filterSources(matches, filters, new Set(bookmarks.map(({ sourceId }) => sourceId)));

  if (matches.length === 0) return { sources, emptyReason: 'query' };
  const hasNoBookmarks = filters.category === 'saved' && bookmarks.length === 0;
  return { sources, emptyReason: hasNoBookmarks ? 'bookmarks' : 'filters' };
}

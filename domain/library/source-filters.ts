import type { Source, SourceKind, SourceTopic } from '@/domain/source';

export interface SourceFilters {
  category: SourceTopic | 'all' | 'saved';
  kind: SourceKind | 'all';
  madhhab: Source['madhhab'];
}

export const NO_FILTERS: SourceFilters = { category: 'all', kind: 'all', madhhab: 'both' };

export function isInMadhhab(source: Source, madhhab: Source['madhhab']): boolean {
  return madhhab === 'both' || source.madhhab === 'both' || source.madhhab === madhhab;
}

/** Bookmarks ignore `madhhab`, so that changing the setting never hides one. */
export function filterSources(
  sources: readonly Source[],
  { category, kind, madhhab }: SourceFilters,
  bookmarkedIds: ReadonlySet<string>,
): Source[] {
  return sources.filter((source) => {
    if (kind !== 'all' && source.kind !== kind) return false;
    if (category === 'saved') return bookmarkedIds.has(source.id);
    return isInMadhhab(source, madhhab) && (category === 'all' || source.topics.includes(category));
  });
}

import type { CatalogueEntry } from '@/data/sources/catalogue-entry';
import type { Source } from '@/domain/source';

type CommonFields = Pick<
  Source,
  | 'id'
  | 'kind'
  | 'collection'
  | 'number'
  | 'title'
  | 'topics'
  | 'transliteration'
  | 'note'
  | 'audience'
  | 'isCautionary'
>;

export function buildCommonFields(collection: Source['collection'], entry: CatalogueEntry): CommonFields {
  const defaultKind = collection === 'quran' ? 'quran' : 'hadith';
  return {
    id: [collection, ...entry.number.split(':'), entry.idSuffix].filter(Boolean).join('-'),
    kind: entry.isDua ? 'dua' : defaultKind,
    collection,
    number: entry.number,
    title: entry.title,
    topics: entry.topics,
    transliteration: entry.transliteration ?? null,
    note: entry.note ?? null,
    audience: entry.audience ?? null,
    isCautionary: entry.isCautionary ?? false,
  };
}

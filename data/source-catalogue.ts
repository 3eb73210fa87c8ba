import type { Source } from '@/domain/source';

let sourcesById: Map<string, Source> | undefined;

/** Returns every source in catalogue order. */
export function listSources(): readonly Source[] {
  // Unlike an import, require() keeps the JSON unevaluated until first use.
  return require('./sources.generated.json') as Source[];
}

/** Looks up an id from outside the bundle, such as a citation sent by a newer server. */
export function findSource(sourceId: string): Source | undefined {
  sourcesById ??= new Map(listSources().map((source) => [source.id, source]));
  return sourcesById.get(sourceId);
}

/** Looks up an id that is written in the app's own code. */
export function getSource(sourceId: string): Source {
  const source = findSource(sourceId);
  if (!source) {
    throw new Error(`sourceId "${sourceId}" is not in the catalogue`);
  }
  return source;
}

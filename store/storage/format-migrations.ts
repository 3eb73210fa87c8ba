export interface VersionedValue {
  version: number;
  value: unknown;
}

type Migration = (value: unknown, storageKey: string) => unknown;

/** The function at index N converts a value of version N + 1 to version N + 2. Append only. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateValue(
  storageKey: string,
  { version, value }: VersionedValue,
  migrations: readonly Migration[] = MIGRATIONS,
): unknown {
  if (version > migrations.length + 1) {
    throw new Error(`Stored value has format version ${version}; expected at most ${migrations.length + 1}`);
  }
  return migrations.slice(version - 1).reduce((current, migrate) => migrate(current, storageKey), value);
}

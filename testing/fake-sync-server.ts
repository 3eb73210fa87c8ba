import type { RecordByCollection, SyncChanges } from '@/store/records/record-types';

import type { FakeRequest } from './fake-api';
import { buildProfile } from './record-builders';

type StoredRecord = RecordByCollection['plans' | 'sosSessions' | 'checkIns'];

const COLLECTION_BY_PATH = {
  plans: 'plans',
  'sos-sessions': 'sosSessions',
  'check-ins': 'checkIns',
} as const;
const REVISIONS_PER_PAGE = 3;

export function buildSyncChanges(overrides: Partial<SyncChanges> = {}): SyncChanges {
  return {
    revision: 1,
    hasMore: false,
    syncEpoch: 'epoch-1',
    profile: null,
    streaks: [],
    awards: [],
    checkIns: [],
    sosSessions: [],
    toolSessions: [],
    reminderSettings: [],
    bookmarks: [],
    plans: [],
    lessonCompletions: [],
    deletedIds: [],
    ...overrides,
  };
}

/** The revision protocol for three collections, without the server's merge rules. */
export function createFakeSyncServer() {
  const rows = new Map<string, { revision: number; collection: string; record: StoredRecord | null }>();
  const idempotencyKeys = new Set<unknown>();
  let revision = 1;
  let syncEpoch = 'epoch-1';

  function applyWrite({ route, params, headers, body }: FakeRequest) {
    if (idempotencyKeys.has(headers['Idempotency-Key'])) return { revision };
    idempotencyKeys.add(headers['Idempotency-Key']);
    const [, path, pathId] = route.split('/');
    revision += 1;
    rows.set((body.id ?? params.id ?? pathId) as string, {
      revision,
      collection: COLLECTION_BY_PATH[path as keyof typeof COLLECTION_BY_PATH],
      record: route.startsWith('PUT') ? (body as StoredRecord) : null,
    });
    return { revision };
  }

  function listChanges({ params }: FakeRequest) {
    const sinceRevision = Number(params.sinceRevision);
    const lastRevision = Math.min(revision, sinceRevision + REVISIONS_PER_PAGE);
    const changedRows = [...rows].filter(
      ([, row]) => row.revision > sinceRevision && row.revision <= lastRevision,
    );
    const collections = Object.values(COLLECTION_BY_PATH).map((name): [string, StoredRecord[]] => [
      name,
      changedRows.flatMap(([, row]) => (row.collection === name && row.record ? [row.record] : [])),
    ]);
    return buildSyncChanges({
      ...Object.fromEntries(collections),
      revision: lastRevision,
      hasMore: lastRevision < revision,
      syncEpoch,
      deletedIds: changedRows.filter(([, row]) => row.record === null).map(([id]) => id),
    });
  }

  return {
    handlers: {
      '(PUT|DELETE) /(plans|sos-sessions|check-ins)/*': applyWrite,
      'PATCH /me': () => buildProfile(),
      'GET /sync/changes': listChanges,
    },
    applyWrite,
    listChanges,
    listRecordIds: () => [...rows].filter(([, row]) => row.record !== null).map(([id]) => id),
    restoreEmptyBackup() {
      rows.clear();
      idempotencyKeys.clear();
      revision = 1;
      syncEpoch = 'epoch-2';
    },
  };
}

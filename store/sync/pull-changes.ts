import { generatedApi } from '@/api/endpoints.generated';

import { callEndpoint } from '../call-endpoint';
import type { SyncChanges } from '../records/record-types';
import { selectHasSession } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { storeChanges } from './store-changes';

interface PullResult {
  /** Set when the server was restored from a backup. Nothing is stored in that case. */
  newSyncEpoch: string | null;
}

/** Stores all pages together, because a page can end between two streaks that one relapse changed. */
export function pullChanges(): AppThunk<Promise<PullResult>> {
  return async (dispatch, getState) => {
    const { checkpoint } = getState().records;
    const pages: SyncChanges[] = [];
    while (selectHasSession(getState())) {
      const previous = pages.at(-1) ?? checkpoint;
      const page = await dispatch(
        callEndpoint(generatedApi.endpoints.getSyncChanges, { sinceRevision: previous?.revision ?? 0 }),
      );
      if (previous !== null && page.syncEpoch !== previous.syncEpoch) return { newSyncEpoch: page.syncEpoch };
      pages.push(page);
      if (page.hasMore) continue;
      await dispatch(storeChanges(pages, page));
      break;
    }
    return { newSyncEpoch: null };
  };
}

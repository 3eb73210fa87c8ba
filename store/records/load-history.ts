import { selectSignedInUserId } from '../session/session.selectors';
import type { AppThunk, RootState } from '../store-types';
import type { Partitions } from './record-types';
import { listStoredPartitionNames, readPartitions } from './records-storage';
import { historyLoaded, historyStatusChanged, type HistoryStatus } from './records.slice';

// Touches are handled between batches, so SOS opens at once while years of history load.
const MONTHS_PER_BATCH = 6;

export function selectHistoryStatus(state: RootState): HistoryStatus {
  return state.records.historyStatus;
}

/** Reads the months of check-ins and sessions that start-up skipped. Rejects on a read error. */
export function readRemainingHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const userId = selectSignedInUserId(getState());
    if (userId === null) return;
    const storedNames = await listStoredPartitionNames(storage, userId);
    const remainingNames = storedNames.filter((name) => !(name in getState().records.partitions));
    const partitions: Partitions = {};
    while (remainingNames.length > 0) {
      const batchNames = remainingNames.splice(0, MONTHS_PER_BATCH);
      Object.assign(partitions, await readPartitions(storage, userId, batchNames));
    }
    if (selectSignedInUserId(getState()) === userId) dispatch(historyLoaded(partitions));
  };
}

export function loadHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (['loading', 'loaded'].includes(selectHistoryStatus(getState()))) return;
    dispatch(historyStatusChanged('loading'));
    await dispatch(readRemainingHistory()).catch(() => dispatch(historyStatusChanged('error')));
  };
}

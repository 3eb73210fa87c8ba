import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { deviceDataErased, sessionExpired, userDataLoaded } from '../session/session-events';
import type { Partitions, SyncCheckpoint } from './record-types';

export type HistoryStatus = 'partial' | 'loading' | 'loaded' | 'error';

/** The server's records as of `checkpoint.revision`. Selectors apply the outbox on top. */
interface RecordsState {
  checkpoint: SyncCheckpoint | null;
  partitions: Partitions;
  historyStatus: HistoryStatus;
}

interface PulledChanges {
  checkpoint: SyncCheckpoint;
  partitions: Partitions;
  /** Operations whose effect `partitions` contains; the outbox drops them in the same state change. */
  confirmedOperationIds: string[];
}

const initialState: RecordsState = { checkpoint: null, partitions: {}, historyStatus: 'loaded' };

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    changesPulled(state, { payload }: PayloadAction<PulledChanges>): void {
      state.checkpoint = payload.checkpoint;
      Object.assign(state.partitions, payload.partitions);
    },
    historyStatusChanged(state, { payload }: PayloadAction<HistoryStatus>): void {
      state.historyStatus = payload;
    },
    historyLoaded(state, { payload }: PayloadAction<Partitions>): void {
      // A partition that was pulled during the read is newer than the one that was read.
      state.partitions = { ...payload, ...state.partitions };
      state.historyStatus = 'loaded';
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(userDataLoaded, (state, { payload }) => {
        state.checkpoint = payload.checkpoint;
        state.partitions = payload.partitions;
        state.historyStatus = payload.isHistoryLoaded ? 'loaded' : 'partial';
      })
      .addMatcher(isAnyOf(sessionExpired, deviceDataErased), () => initialState);
  },
});

export const { changesPulled, historyLoaded, historyStatusChanged } = recordsSlice.actions;

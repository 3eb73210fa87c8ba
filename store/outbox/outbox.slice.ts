import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { changesPulled } from '../records/records.slice';
import { deviceDataErased, userDataLoaded } from '../session/session-events';
import type { Operation } from './operation';

interface OutboxState {
  /** In sequence order. An operation stays until a pull returns its effect, so the screen never reverts. */
  operations: Operation[];
  /** The sequence of the last operation that the server accepted. Not stored: a replay changes nothing. */
  acknowledgedSequence: number;
}

const initialState: OutboxState = { operations: [], acknowledgedSequence: 0 };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    operationsEnqueued(state, { payload }: PayloadAction<Operation[]>): void {
      state.operations = state.operations.concat(payload);
    },
    operationAcknowledged(state, { payload }: PayloadAction<Operation>): void {
      state.acknowledgedSequence = payload.sequence;
    },
    operationRejected(state, { payload }: PayloadAction<Operation>): void {
      state.operations = state.operations.map((operation) =>
        operation.id === payload.id ? payload : operation,
      );
    },
    operationDiscarded(state, { payload }: PayloadAction<string>): void {
      state.operations = state.operations.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(userDataLoaded, (_state, { payload }) => ({ ...initialState, operations: payload.operations }))
      .addCase(changesPulled, (state, { payload }) => {
        const confirmedIds = new Set(payload.confirmedOperationIds);
        state.operations = state.operations.filter(({ id }) => !confirmedIds.has(id));
      })
      .addCase(deviceDataErased, () => initialState);
  },
});

export const { operationsEnqueued, operationAcknowledged, operationRejected, operationDiscarded } =
  outboxSlice.actions;

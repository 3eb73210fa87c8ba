import { createListSelector } from '../create-list-selector';
import type { RootState } from '../store-types';
import type { Operation } from './operation';

const NO_OPERATIONS: Operation[] = [];

/** Empty after a refused token: SOS still opens then, and must not show a pending plan. */
function selectOperations(state: RootState): Operation[] {
  return state.session.credentials?.sessionToken ? state.outbox.operations : NO_OPERATIONS;
}

function selectAcknowledgedSequence(state: RootState): number {
  return state.outbox.acknowledgedSequence;
}

export function selectNextSequence(state: RootState): number {
  return Math.max(selectAcknowledgedSequence(state), state.outbox.operations.at(-1)?.sequence ?? 0) + 1;
}

/** The operations that screens apply on top of the stored records: unsent, or sent and not yet pulled. */
export const selectUnconfirmedOperations = createListSelector([selectOperations], (operations) =>
  operations.filter(({ rejectionCode }) => rejectionCode === null),
);

export const selectUnconfirmedWrites = createListSelector([selectUnconfirmedOperations], (operations) =>
  operations.map(({ write }) => write),
);

export const selectUnsentOperations = createListSelector(
  [selectUnconfirmedOperations, selectAcknowledgedSequence],
  (operations, acknowledgedSequence) => operations.filter(({ sequence }) => sequence > acknowledgedSequence),
);

export const selectAcknowledgedOperationIds = createListSelector(
  [selectUnconfirmedOperations, selectAcknowledgedSequence],
  (operations, acknowledgedSequence) =>
    operations.filter(({ sequence }) => sequence <= acknowledgedSequence).map(({ id }) => id),
);

export const selectRejectedOperations = createListSelector([selectOperations], (operations) =>
  operations.filter(({ rejectionCode }) => rejectionCode !== null),
);

/** Counts the operations that erasing the device would lose. */
export function selectUnsyncedCount(state: RootState): number {
  return selectUnsentOperations(state).length + selectRejectedOperations(state).length;
}

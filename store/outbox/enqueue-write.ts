import { randomUUID } from 'expo-crypto';

import { selectUserId } from '../session/session.selectors';
import { getUserPrefix } from '../storage/storage-keys';
import type { AppThunk } from '../store-types';
import type { Operation, Write } from './operation';
import { selectNextSequence } from './outbox.selectors';
import { operationsEnqueued } from './outbox.slice';

/** Resolves once `writes` are in storage. On rejection the state is unchanged. */
export function enqueueWrites(writes: readonly Write[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage, storageQueue }) => {
    const userId = selectUserId(getState());
    return storageQueue(async () => {
      if (userId === null || userId !== selectUserId(getState())) {
        throw new Error('Cannot enqueue a write: its user is not on this device');
      }
      const firstSequence = selectNextSequence(getState());
      const operations = writes.map((write, index): Operation => ({
        id: randomUUID(),
        sequence: firstSequence + index,
        createdAt: new Date().toISOString(),
        write,
        rejectionCode: null,
      }));
      const operationsById = Object.fromEntries(operations.map((operation) => [operation.id, operation]));
      await storage.write(getUserPrefix(userId, 'outbox'), operationsById);
      dispatch(operationsEnqueued(operations));
    });
  };
}

export function enqueueWrite(write: Write): AppThunk<Promise<void>> {
  return enqueueWrites([write]);
}

import { runUserStorageTask } from '../session/run-user-storage-task';
import { getUserPrefix } from '../storage/storage-keys';
import type { AppThunk } from '../store-types';
import { enqueueWrite } from './enqueue-write';
import type { Operation } from './operation';
import { operationDiscarded, operationRejected } from './outbox.slice';

export function rejectOperation(operation: Operation, rejectionCode: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) =>
    dispatch(
      runUserStorageTask(async (userId) => {
        const rejectedOperation = { ...operation, rejectionCode };
        await storage.write(getUserPrefix(userId, 'outbox'), { [operation.id]: rejectedOperation });
        dispatch(operationRejected(rejectedOperation));
      }),
    );
}

export function discardOperation({ id }: Operation): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) =>
    dispatch(
      runUserStorageTask(async (userId) => {
        await storage.remove(getUserPrefix(userId, 'outbox'), [id]);
        dispatch(operationDiscarded(id));
      }),
    );
}

export function retryOperation(operation: Operation): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(enqueueWrite(operation.write));
    await dispatch(discardOperation(operation));
  };
}

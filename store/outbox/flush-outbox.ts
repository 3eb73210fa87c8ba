import { getErrorCode, getErrorStatus } from '@/api/api-error';

import { selectHasSession } from '../session/session.selectors';
import type { AppThunk } from '../store-types';
import { rejectOperation } from './dead-letter-queue';
import { selectUnsentOperations } from './outbox.selectors';
import { operationAcknowledged } from './outbox.slice';
import { sendOperation } from './send-operation';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isPermanentRejection(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== null && status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Sends the unsent operations in order. Rejects at the first failure that a later attempt may not have. */
export function flushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (selectHasSession(getState())) {
      const [operation] = selectUnsentOperations(getState());
      if (operation === undefined) return;
      try {
        await dispatch(sendOperation(operation));
        dispatch(operationAcknowledged(operation));
      } catch (error) {
        if (!isPermanentRejection(error)) throw error;
        const isAlreadyAbsent = operation.write.type.startsWith('delete') && getErrorStatus(error) === 404;
        if (isAlreadyAbsent) dispatch(operationAcknowledged(operation));
        else await dispatch(rejectOperation(operation, getErrorCode(error)));
      }
    }
  };
}

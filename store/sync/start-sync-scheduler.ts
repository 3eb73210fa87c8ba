import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { networkConnectionChanged, selectIsOffline } from '../connection.slice';
import { operationsEnqueued } from '../outbox/outbox.slice';
import { userDataLoaded } from '../session/session-events';
import type { AppDispatch, AppThunk, ThunkExtra } from '../store-types';
import { computeRetryDelayMs } from './retry-delay';
import { synchronize } from './synchronize';

type Unsubscribe = () => void;

const REACHABILITY_PROBE_DELAY_MS = 5_000;

export const syncRequested = createAction('sync/requested');

/** A new trigger cancels the backoff, and any pass that has not started, in favour of its own pass. */
function listenForSyncTriggers(dispatch: AppDispatch, { startListening }: ThunkExtra): Unsubscribe {
  const removeListener = startListening({
    matcher: isAnyOf(syncRequested, operationsEnqueued, userDataLoaded),
    effect: async (_action, { cancelActiveListeners, delay, signal }) => {
      cancelActiveListeners();
      for (let failureCount = 1; ; failureCount += 1) {
        try {
          return await dispatch(synchronize(signal));
        } catch {
          await delay(computeRetryDelayMs(failureCount, Math.random()));
        }
      }
    },
  });
  return () => removeListener({ cancelActive: true });
}

/** While offline, a sync pass is the probe. When one succeeds, RTK Query refetches what is on screen. */
function listenForReachability(dispatch: AppDispatch, { startListening }: ThunkExtra): Unsubscribe {
  return setupListeners(dispatch, (_dispatch, { onOnline }) => {
    const removeListener = startListening({
      predicate: (_action, state, previousState) => selectIsOffline(state) !== selectIsOffline(previousState),
      effect: async (_action, { cancelActiveListeners, delay, getState }) => {
        cancelActiveListeners();
        if (selectIsOffline(getState())) {
          await delay(REACHABILITY_PROBE_DELAY_MS);
          dispatch(syncRequested());
        } else {
          dispatch(onOnline());
        }
      },
    });
    return () => removeListener({ cancelActive: true });
  });
}

/** Syncs now, after each write, on reconnect and on foreground. Returns the function that stops it. */
export function startSyncScheduler(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, extra) => {
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') dispatch(syncRequested());
    });
    const unsubscribeFunctions = [
      listenForSyncTriggers(dispatch, extra),
      listenForReachability(dispatch, extra),
      extra.connectivity.subscribe((isConnected) => {
        dispatch(networkConnectionChanged(isConnected));
        if (isConnected) dispatch(syncRequested());
      }),
    ];
    return () => {
      appStateSubscription.remove();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  };
}

import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { sessionRefused } from '@/api/api-events';
import { baseApi } from '@/api/base-api';
import { createSocket } from '@/api/socket';
import type { AppServices } from '@/services/app-services';

import { rootReducer } from './root-reducer';
import { endRefusedSession } from './session/end-session';
import { createEncryptedStorage } from './storage/encrypted-storage';
import type { AppDispatch, RootState, ThunkExtra } from './store-types';
import { createTaskQueue } from './task-queue';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Reads nothing and opens no connection: see `loadDeviceState` and `useDataSync`. */
export function createAppStore(services: AppServices, preloadedState?: Partial<RootState>): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const extraArgument: ThunkExtra = {
    ...services,
    socket: createSocket(services.apiUrl),
    startListening: listeners.startListening,
    storage: createEncryptedStorage(services.secureStorage),
    storageQueue: createTaskQueue(),
    syncQueue: createTaskQueue(),
  };

  listeners.startListening({
    actionCreator: sessionRefused,
    effect: ({ payload }, { dispatch }) => dispatch(endRefusedSession(payload)),
  });

  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // Both development checks walk the whole state on each action, and it can hold years of records.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    // The default batches by animation frame, and none runs while the app is in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

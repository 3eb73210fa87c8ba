import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { AppSocket } from '@/api/socket';
import type { AppServices } from '@/services/app-services';

import type { rootReducer } from './root-reducer';
import type { EncryptedStorage } from './storage/encrypted-storage';
import type { TaskQueue } from './task-queue';

export interface ThunkExtra extends AppServices {
  socket: AppSocket;
  startListening: TypedStartListening<RootState, AppDispatch>;
  storage: EncryptedStorage;
  /** Serialises storage writes, so that none runs after the user's data is erased. */
  storageQueue: TaskQueue;
  /** Serialises sync passes and sign-in, so that the user cannot change during a pass. */
  syncQueue: TaskQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

import { createAction } from '@reduxjs/toolkit';

import type { AppLock } from '@/domain/app-lock';

import type { Operation } from '../outbox/operation';
import type { Partitions, SyncCheckpoint } from '../records/record-types';
import type { Credentials } from './credentials-storage';

export interface UserData {
  credentials: Credentials | null;
  appLock: AppLock | null;
  checkpoint: SyncCheckpoint | null;
  partitions: Partitions;
  /** False when `partitions` omits older months that are in storage. */
  isHistoryLoaded: boolean;
  operations: Operation[];
  values: Record<string, unknown>;
}

export const userDataLoaded = createAction<UserData>('session/userDataLoaded');
export const sessionExpired = createAction('session/expired');
export const deviceDataErased = createAction('session/deviceDataErased');

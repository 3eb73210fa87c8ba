import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from '@/api/base-api';

import { appLockSlice } from './app-lock/app-lock.slice';
import { connectionSlice } from './connection.slice';
import { deviceValuesSlice } from './device-values.slice';
import { outboxSlice } from './outbox/outbox.slice';
import { recordsSlice } from './records/records.slice';
import { sessionSlice } from './session/session.slice';

export const rootReducer = combineSlices(
  baseApi,
  appLockSlice,
  connectionSlice,
  deviceValuesSlice,
  outboxSlice,
  recordsSlice,
  sessionSlice,
);

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppLock } from '@/domain/app-lock';

import { deviceDataErased, userDataLoaded } from '../session/session-events';

interface AppLockState {
  lock: AppLock | null;
  isLocked: boolean;
}

const initialState: AppLockState = { lock: null, isLocked: false };

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLockChanged(state, { payload }: PayloadAction<AppLock | null>): void {
      state.lock = payload;
      state.isLocked &&= payload !== null;
    },
    appLocked(state): void {
      state.isLocked = state.lock !== null;
    },
    appUnlocked(state): void {
      state.isLocked = false;
    },
  },
  extraReducers: (builder) => {
    builder
      // One action delivers the user's data and locks the app, so no render sees only the data.
      .addCase(userDataLoaded, (_state, { payload }) => ({
        lock: payload.appLock,
        isLocked: payload.appLock !== null,
      }))
      .addCase(deviceDataErased, () => initialState);
  },
  selectors: {
    selectAppLock: (state): AppLock | null => state.lock,
    selectHasAppLock: (state): boolean => state.lock !== null,
    selectIsLocked: (state): boolean => state.isLocked,
    selectRemainingDelayMs: (state): number => state.lock?.remainingDelayMs ?? 0,
  },
});

export const { appLockChanged, appLocked, appUnlocked } = appLockSlice.actions;
export const { selectAppLock, selectHasAppLock, selectIsLocked, selectRemainingDelayMs } =
  appLockSlice.selectors;

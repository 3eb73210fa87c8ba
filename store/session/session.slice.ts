import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Credentials } from './credentials-storage';
import { deviceDataErased, sessionExpired, userDataLoaded } from './session-events';

interface SessionState {
  storageStatus: 'loading' | 'error' | 'loaded';
  credentials: Credentials | null;
}

const initialState: SessionState = { storageStatus: 'loading', credentials: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    storageReadFailed(state): void {
      state.storageStatus = 'error';
    },
    credentialsChanged(state, { payload }: PayloadAction<Credentials>): void {
      state.credentials = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(userDataLoaded, (state, { payload }) => {
        state.storageStatus = 'loaded';
        state.credentials = payload.credentials;
      })
      .addCase(sessionExpired, (state) => {
        if (state.credentials !== null) state.credentials.sessionToken = null;
      })
      .addCase(deviceDataErased, (state) => {
        state.credentials = null;
      });
  },
});

export const { storageReadFailed, credentialsChanged } = sessionSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deviceDataErased, sessionExpired, userDataLoaded } from './session/session-events';

/** `user` values are hidden while signed out; `device` values stay readable. Signing out erases both. */
export type DeviceValueScope = 'user' | 'device';

type DeviceValuesState = Record<DeviceValueScope, Record<string, unknown>>;

const initialState: DeviceValuesState = { user: {}, device: {} };

export const deviceValuesSlice = createSlice({
  name: 'deviceValues',
  initialState,
  reducers: {
    deviceValuesChanged(
      state,
      { payload }: PayloadAction<{ scope: DeviceValueScope; values: Record<string, unknown> }>,
    ): void {
      Object.assign(state[payload.scope], payload.values);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(userDataLoaded, (state, { payload }) => ({ ...state, user: payload.values }))
      .addCase(sessionExpired, (state) => ({ ...state, user: {} }))
      .addCase(deviceDataErased, () => initialState);
  },
});

export const { deviceValuesChanged } = deviceValuesSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { apiReachabilityChanged } from '@/api/api-events';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkConnected: true, isApiReachable: true },
  reducers: {
    networkConnectionChanged(state, { payload }: PayloadAction<boolean>): void {
      state.isNetworkConnected = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(apiReachabilityChanged, (state, { payload }) => {
      state.isApiReachable = payload;
    });
  },
  selectors: {
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isApiReachable,
  },
});

export const { networkConnectionChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;

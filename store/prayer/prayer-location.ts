import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  isLocationInProfile,
  type PrayerLocation,
  prayerLocationSchema,
  resolvePrayerSettings,
  toProfileLocation,
} from '@/domain/prayer-location';
import { getDeviceTimeZone } from '@/services/device-calendar';
import { defineDeviceValue, selectDeviceValue, setDeviceValue } from '@/store/device-value';
import type { AppThunk, RootState } from '@/store/store-types';

const chosenLocation = defineDeviceValue({
  key: 'prayerLocation',
  scope: 'user',
  schema: prayerLocationSchema.nullable(),
  defaultValue: null,
});

export const confirmedTimeZone = defineDeviceValue({
  key: 'prayerConfirmedTimeZone',
  scope: 'user',
  schema: z.string().nullable(),
  defaultValue: null,
});

/** Keeps the precise position and its source, which the profile does not hold. */
export function storeLocationOnDevice(location: PrayerLocation): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([
      dispatch(setDeviceValue(chosenLocation, location)),
      dispatch(setDeviceValue(confirmedTimeZone, getDeviceTimeZone())),
    ]);
  };
}

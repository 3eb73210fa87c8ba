import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  hasTimeZoneChanged,
  isLocationInProfile,
  type PrayerLocation,
  prayerLocationSchema,
  resolvePrayerSettings,
  toProfileLocation,
} from '@/domain/prayer-location';
import { getDeviceTimeZone } from '@/services/device-calendar';
import { defineDeviceValue, selectDeviceValue, setDeviceValue } from '@/store/device-value';
import { enqueueWrite } from '@/store/outbox/enqueue-write';
import { selectProfile } from '@/store/records/profile.selectors';
import type { AppThunk, RootState } from '@/store/store-types';

import { locateDevice } from './locate-device';

const chosenLocation = defineDeviceValue({
  key: 'prayerLocation',
  scope: 'user',
  schema: prayerLocationSchema.nullable(),
  defaultValue: null,
});

const confirmedTimeZone = defineDeviceValue({
  key: 'prayerConfirmedTimeZone',
  scope: 'user',
  schema: z.string().nullable(),
  defaultValue: null,
});

const selectChosenLocation = (state: RootState): PrayerLocation | null =>
  selectDeviceValue(state, chosenLocation);

/** Null without a profile or a location. */
export const selectPrayerSettings = createSelector(
  [selectProfile, selectChosenLocation],
  (profile, location) => profile && resolvePrayerSettings(profile, location),
);

export function selectIsLocationStale(state: RootState, deviceTimeZone: string, now: Date): boolean {
  const settings = selectPrayerSettings(state);
  const confirmed = selectDeviceValue(state, confirmedTimeZone);
  return (
    settings !== null && hasTimeZoneChanged({ device: deviceTimeZone, location: settings.tz, confirmed }, now)
  );
}

export function confirmLocation(): AppThunk<Promise<boolean>> {
  return setDeviceValue(confirmedTimeZone, getDeviceTimeZone());
}

/** Keeps the precise position and its source, which the profile does not hold. */
export function storeLocationOnDevice(location: PrayerLocation): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([dispatch(setDeviceValue(chosenLocation, location)), dispatch(confirmLocation())]);
  };
}

export function saveLocation(location: PrayerLocation): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(enqueueWrite({ type: 'updateProfile', changes: toProfileLocation(location) }));
    await dispatch(storeLocationOnDevice(location));
  };
}

/**
 * After a time zone change, replaces a location that came from this device's position, and resolves
 * to the new one. A city that the user picked is never replaced without asking.
 */
export function refreshStaleLocation(): AppThunk<Promise<PrayerLocation | null>> {
  return async (dispatch, getState, { location: deviceLocation }) => {
    const shouldRefresh = (): boolean => {
      const profile = selectProfile(getState());
      const location = selectChosenLocation(getState());
      return (
        profile !== null &&
        location?.source === 'device' &&
        isLocationInProfile(location, profile) &&
        selectIsLocationStale(getState(), getDeviceTimeZone(), new Date())
      );
    };
    if (!shouldRefresh() || !(await deviceLocation.hasPermission())) return null;

    const result = await locateDevice(deviceLocation);
    // The user can answer the prompt while the position is pending.
    if (result.status !== 'found' || !shouldRefresh()) return null;
    await dispatch(saveLocation(result.location));
    return result.location;
  };
}

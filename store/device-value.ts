import { lruMemoize } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';

import { deviceValuesChanged, type DeviceValueScope } from './device-values.slice';
import { selectHasSession, selectUserId } from './session/session.selectors';
import { DEVICE_PREFIX, getUserPrefix } from './storage/storage-keys';
import type { AppThunk, RootState } from './store-types';

interface DeviceValueOptions<Value> {
  key: string;
  scope: DeviceValueScope;
  /** Describes a JSON value. A stored value that does not match reads as `defaultValue`. */
  schema: ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

export interface DeviceValue<Value> {
  key: string;
  scope: DeviceValueScope;
  parse(storedValue: unknown): Value;
}

/** Declares state that is stored encrypted on this device and never synced. */
export function defineDeviceValue<Value>(options: DeviceValueOptions<Value>): DeviceValue<Value> {
  const parse = lruMemoize((storedValue: unknown): Value => {
    const result = options.schema.safeParse(storedValue);
    return result.success ? result.data : options.defaultValue;
  });
  return { key: options.key, scope: options.scope, parse };
}

export function selectDeviceValue<Value>(state: RootState, definition: DeviceValue<Value>): Value {
  return definition.parse(state.deviceValues[definition.scope][definition.key]);
}

/** Returns null when a write would replace a value that was not read, or would belong to no user. */
function selectWritablePrefix(state: RootState, scope: DeviceValueScope): string | null {
  if (state.session.storageStatus !== 'loaded') return null;
  if (scope === 'device') return DEVICE_PREFIX;
  const userId = selectUserId(state);
  return userId === null ? null : getUserPrefix(userId, 'values');
}

/** Updates the state at once, and resolves to whether `value` also reached storage. */
export function setDeviceValue<Value>(
  { key, scope }: DeviceValue<Value>,
  value: NoInfer<Value>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { storage, storageQueue }) => {
    // A request can settle after its session has ended, when the user's values are no longer loaded.
    if (scope === 'user' && !selectHasSession(getState())) return Promise.resolve(false);
    const values = { [key]: value };
    const prefix = selectWritablePrefix(getState(), scope);
    dispatch(deviceValuesChanged({ scope, values }));
    return storageQueue(async () => {
      if (prefix === null || prefix !== selectWritablePrefix(getState(), scope)) return false;
      await storage.write(prefix, values);
      return true;
    }).catch(() => false);
  };
}

import { useCallback } from 'react';

import { selectDeviceValue, setDeviceValue, type DeviceValue } from '@/store/device-value';

import { useAppDispatch, useAppSelector } from './use-store';

/** The setter changes the value at once and resolves to whether it also reached storage. */
export function useDeviceValue<Value>(
  definition: DeviceValue<Value>,
): [Value, (value: Value) => Promise<boolean>] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectDeviceValue(state, definition));
  const setValue = useCallback(
    (nextValue: Value) => dispatch(setDeviceValue(definition, nextValue)),
    [definition, dispatch],
  );
  return [value, setValue];
}

import * as ExpoLocation from 'expo-location';

import type { Position } from '@/domain/prayer-settings';

export type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export interface DeviceLocation {
  /** Never shows the system's permission prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system's permission prompt when needed. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}

const POSITION_TIMEOUT_MS = 15_000;

async function readPosition(): Promise<PositionResult> {
  const { coords } = await ExpoLocation.getCurrentPositionAsync({
    accuracy: ExpoLocation.Accuracy.Low,
  });
  return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
}

function waitForTimeout(): Promise<PositionResult> {
  return new Promise((resolve) => {
    setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
  });
}

export function createLocation(): DeviceLocation {
  return {
    async hasPermission() {
      return (await ExpoLocation.getForegroundPermissionsAsync()).granted;
    },

    async requestPosition() {
      try {
        const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
        if (!granted) return { status: 'denied' };
        // getCurrentPositionAsync has no timeout and can stay pending indoors.
        return await Promise.race([readPosition(), waitForTimeout()]);
      } catch {
        // expo-location rejects when location services are switched off.
        return { status: 'unavailable' };
      }
    },
  };
}

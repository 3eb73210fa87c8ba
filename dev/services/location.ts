import type { DeviceLocation, PositionResult } from '@/services/location.service';

const POSITION_TIMEOUT_MS = 15_000;

/** Answers with `result`, which tests set. */
export class FakeLocation implements DeviceLocation {
  result: PositionResult = { status: 'denied' };

  async hasPermission(): Promise<boolean> {
    return this.result.status !== 'denied';
  }

  async requestPosition(): Promise<PositionResult> {
    return this.result;
  }
}

export function createBrowserLocation(): DeviceLocation {
  return {
    async hasPermission() {
      return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
    },

    requestPosition: () =>
      new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } }),
          (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
          { timeout: POSITION_TIMEOUT_MS },
        );
      }),
  };
}

import { useEffect, useEffectEvent, useState } from 'react';

import type { PrayerLocation } from '@/domain/prayer-location';
import { locateDevice, type LocationFailure } from '@/store/prayer/locate-device';

import { useServices } from './use-services';

interface DeviceLocationRequest {
  isLocating: boolean;
  failure: LocationFailure | null;
  requestLocation: () => void;
  /** Clears the failure and discards the result of a pending request. */
  cancelRequest: () => void;
}

export function useDeviceLocation(onFound: (location: PrayerLocation) => void): DeviceLocationRequest {
  const { location: deviceLocation } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | LocationFailure>('idle');
  const reportLocation = useEffectEvent(onFound);
  const isLocating = status === 'locating';

  // A position can take seconds; by then the user may have chosen a city or left the screen.
  useEffect(() => {
    if (!isLocating) return undefined;
    let isCancelled = false;
    void locateDevice(deviceLocation).then((result) => {
      if (isCancelled) return;
      setStatus(result.status === 'found' ? 'idle' : result.status);
      if (result.status === 'found') reportLocation(result.location);
    });
    return () => {
      isCancelled = true;
    };
  }, [deviceLocation, isLocating]);

  return {
    isLocating,
    failure: status === 'denied' || status === 'unavailable' ? status : null,
    requestLocation: () => setStatus('locating'),
    cancelRequest: () => setStatus('idle'),
  };
}

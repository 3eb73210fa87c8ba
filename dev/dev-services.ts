import type { AppServices, DeviceServices } from '@/services/app-services';

import { FakeBilling } from './services/billing';

/** Completes `deviceServices` with a fake for each service that needs a vendor's account. */
export function createDevServices(deviceServices: DeviceServices, apiUrl: string): AppServices {
  return { ...deviceServices, apiUrl, billing: new FakeBilling() };
}

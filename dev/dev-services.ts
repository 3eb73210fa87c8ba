import type { AppServices, DeviceServices } from '@/services/app-services';

import { FakeBilling } from './services/billing';
import { LoggingCrashReporter } from './services/crash-reporter';

/** Completes `deviceServices` with a fake for each service that needs a vendor's account. */
export function createDevServices(deviceServices: DeviceServices, apiUrl: string): AppServices {
  return { ...deviceServices, apiUrl, billing: new FakeBilling(), crashReporter: new LoggingCrashReporter() };
}

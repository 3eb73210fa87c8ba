import Constants from 'expo-constants';

import type { AppServices } from './app-services';
import { createBilling } from './billing.service';
import { createCrashReporter } from './crash-reporter.service';
import { createDeviceServices } from './device-services';

export function createProductionServices(): AppServices {
  return {
    crashReporter: createCrashReporter(),
    ...createDeviceServices(),
    apiUrl: getConfiguredApiUrl(),
    billing: createBilling(),
  };
}

function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');
  return apiUrl;
}

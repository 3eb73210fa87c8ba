import type { AppServices } from '@/services/app-services';

import {
  createInMemoryBackgroundTask,
  createInMemoryConnectivity,
  createInMemorySecureStorage,
  createMockFiles,
} from './in-memory-services';
import { TestDatePicker } from './test-date-picker';

function createDefaultServices() {
  return {
    apiUrl: 'http://localhost',
    backgroundTask: createInMemoryBackgroundTask(),
    connectivity: createInMemoryConnectivity(),
    datePicker: { Picker: TestDatePicker },
    files: createMockFiles(),
    secureStorage: createInMemorySecureStorage(),
  } satisfies AppServices;
}

export type TestServices = ReturnType<typeof createDefaultServices>;

export function createTestServices<Overrides extends Partial<AppServices> = object>(
  overrides?: Overrides,
): TestServices & Overrides {
  return Object.assign(createDefaultServices(), overrides);
}

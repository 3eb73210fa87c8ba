import { FakeBackgroundTask } from '@/dev/services/background-task';
import { FakeBilling } from '@/dev/services/billing';
import { FakeBiometrics } from '@/dev/services/biometrics';
import { LoggingCrashReporter } from '@/dev/services/crash-reporter';
import { FakeLocation } from '@/dev/services/location';
import { FakeQuickActions } from '@/dev/services/quick-actions';
import { FakeReminders } from '@/dev/services/reminders';
import { FakeScreenPrivacy } from '@/dev/services/screen-privacy';
import type { AppServices } from '@/services/app-services';

import {
  createInMemoryConnectivity,
  createInMemorySecureStorage,
  createMockFiles,
} from './in-memory-services';
import { TestDatePicker } from './test-date-picker';

function createDefaultServices() {
  return {
    apiUrl: 'http://localhost',
    backgroundTask: new FakeBackgroundTask(),
    billing: new FakeBilling(),
    biometrics: new FakeBiometrics(),
    connectivity: createInMemoryConnectivity(),
    crashReporter: new LoggingCrashReporter(),
    datePicker: { Picker: TestDatePicker },
    files: createMockFiles(),
    location: new FakeLocation(),
    quickActions: new FakeQuickActions(),
    reminders: new FakeReminders(),
    screenPrivacy: new FakeScreenPrivacy(),
    secureStorage: createInMemorySecureStorage(),
  } satisfies AppServices;
}

export type TestServices = ReturnType<typeof createDefaultServices>;

export function createTestServices<Overrides extends Partial<AppServices> = object>(
  overrides?: Overrides,
): TestServices & Overrides {
  return Object.assign(createDefaultServices(), overrides);
}

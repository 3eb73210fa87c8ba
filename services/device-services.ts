import type { DeviceServices } from './app-services';
import { createBackgroundTask } from './background-task.service';
import { createBiometrics } from './biometrics.service';
import { createConnectivity } from './connectivity.service';
import { createDatePicker } from './date-picker.service';
import { createFiles } from './files.service';
import { createLocation } from './location.service';
import { createQuickActions } from './quick-actions.service';
import { createReminders } from './reminders.service';
import { createScreenPrivacy } from './screen-privacy.service';
import { createSecureStorage } from './secure-storage.service';

export function createDeviceServices(): DeviceServices {
  return {
    backgroundTask: createBackgroundTask(),
    biometrics: createBiometrics(),
    connectivity: createConnectivity(),
    datePicker: createDatePicker(),
    files: createFiles(),
    location: createLocation(),
    quickActions: createQuickActions(),
    reminders: createReminders(),
    screenPrivacy: createScreenPrivacy(),
    secureStorage: createSecureStorage(),
  };
}

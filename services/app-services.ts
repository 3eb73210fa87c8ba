import type { BackgroundTask } from './background-task.service';
import type { Billing } from './billing.service';
import type { Biometrics } from './biometrics.service';
import type { Connectivity } from './connectivity.service';
import type { CrashReporter } from './crash-reporter.service';
import type { DatePicker } from './date-picker.service';
import type { Files } from './files.service';
import type { DeviceLocation } from './location.service';
import type { QuickActions } from './quick-actions.service';
import type { Reminders } from './reminders.service';
import type { ScreenPrivacy } from './screen-privacy.service';
import type { SecureStorage } from './secure-storage.service';

/** The services that need a phone but no account with a vendor. */
export interface DeviceServices {
  backgroundTask: BackgroundTask;
  biometrics: Biometrics;
  connectivity: Connectivity;
  datePicker: DatePicker;
  files: Files;
  location: DeviceLocation;
  quickActions: QuickActions;
  reminders: Reminders;
  screenPrivacy: ScreenPrivacy;
  secureStorage: SecureStorage;
}

/** Everything that differs between production, the dev app and tests. An entry point builds it. */
export interface AppServices extends DeviceServices {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  crashReporter: CrashReporter;
}

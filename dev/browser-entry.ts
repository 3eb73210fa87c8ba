import type { DeviceServices } from '@/services/app-services';

import { getDevApiUrl } from './dev-api-url';
import { createDevAppControls } from './dev-app-controls';
import { createDevServices } from './dev-services';
import { registerDevApp } from './register-dev-app';
import { FakeBackgroundTask } from './services/background-task';
import { FakeBiometrics } from './services/biometrics';
import { createBrowserConnectivity } from './services/connectivity';
import { BrowserDatePicker } from './services/date-picker';
import { createBrowserFiles } from './services/files';
import { createBrowserLocation } from './services/location';
import { FakeQuickActions } from './services/quick-actions';
import { createBrowserReminders } from './services/reminders';
import { FakeScreenPrivacy } from './services/screen-privacy';
import { createBrowserSecureStorage } from './services/secure-storage';

const browserServices: DeviceServices = {
  backgroundTask: new FakeBackgroundTask(),
  biometrics: new FakeBiometrics(),
  connectivity: createBrowserConnectivity(),
  datePicker: { Picker: BrowserDatePicker },
  files: createBrowserFiles(),
  location: createBrowserLocation(),
  quickActions: new FakeQuickActions(),
  reminders: createBrowserReminders(),
  screenPrivacy: new FakeScreenPrivacy(),
  secureStorage: createBrowserSecureStorage(),
};

const services = createDevServices(browserServices, globalThis.devApiUrl ?? getDevApiUrl(location.href));
const store = registerDevApp(services);
globalThis.devApp = createDevAppControls(store, services);

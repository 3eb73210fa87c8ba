import type { DeviceServices } from '@/services/app-services';

import { getDevApiUrl } from './dev-api-url';
import { createDevAppControls } from './dev-app-controls';
import { createDevServices } from './dev-services';
import { registerDevApp } from './register-dev-app';
import { FakeBackgroundTask } from './services/background-task';
import { createBrowserConnectivity } from './services/connectivity';
import { BrowserDatePicker } from './services/date-picker';
import { createBrowserFiles } from './services/files';
import { createBrowserLocation } from './services/location';
import { FakeQuickActions } from './services/quick-actions';
import { createBrowserReminders } from './services/reminders';
import { createBrowserSecureStorage } from './services/secure-storage';

const browserServices: DeviceServices = {
  backgroundTask: new FakeBackgroundTask(),
  connectivity: createBrowserConnectivity(),
  datePicker: { Picker: BrowserDatePicker },
  files: createBrowserFiles(),
  location: createBrowserLocation(),
  quickActions: new FakeQuickActions(),
  reminders: createBrowserReminders(),
  secureStorage: createBrowserSecureStorage(),
};

const services = createDevServices(browserServices, globalThis.devApiUrl ?? getDevApiUrl(location.href));
const store = registerDevApp(services);
globalThis.devApp = createDevAppControls(store, services);

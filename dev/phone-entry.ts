import { type TurboModule, TurboModuleRegistry } from 'react-native';

import { createDeviceServices } from '@/services/device-services';

import { getDevApiUrl } from './dev-api-url';
import { createDevServices } from './dev-services';
import { registerDevApp } from './register-dev-app';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();

registerDevApp(createDevServices(createDeviceServices(), getDevApiUrl(scriptURL)));

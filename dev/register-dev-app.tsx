import { registerRootComponent } from 'expo';
import { Provider as StoreProvider } from 'react-redux';

import { createApp } from '@/app/register-app';
import type { AppServices } from '@/services/app-services';
import type { AppStore } from '@/store/create-app-store';

import { TestLoginMenu } from './test-login-menu';

export function registerDevApp(services: AppServices): AppStore {
  const { App, store } = createApp(services);
  registerRootComponent(() => (
    <StoreProvider store={store}>
      <App />
      {/* End-to-end tests and screenshots use an optimised export, which omits the menu. */}
      {__DEV__ && <TestLoginMenu />}
    </StoreProvider>
  ));
  return store;
}

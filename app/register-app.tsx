import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import type { AppServices } from '@/services/app-services';
import { startLockTimeout } from '@/store/app-lock/start-lock-timeout';
import { type AppStore, createAppStore } from '@/store/create-app-store';
import { runBackgroundJobs } from '@/store/run-background-jobs';
import { loadDeviceState } from '@/store/session/load-device-state';

import { Root } from './root';

export function createApp(services: AppServices): { App: ComponentType; store: AppStore } {
  void SplashScreen.preventAutoHideAsync();
  const store = createAppStore(services);
  const deviceStateLoad = store.dispatch(loadDeviceState());
  store.dispatch(startLockTimeout());
  void services.backgroundTask.register(async () => {
    await deviceStateLoad;
    await store.dispatch(runBackgroundJobs());
  });
  return { App: () => <Root services={services} store={store} />, store };
}

export function registerApp(services: AppServices): void {
  registerRootComponent(createApp(services).App);
}

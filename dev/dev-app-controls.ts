import { CommonActions } from '@react-navigation/native';

import { navigationRef } from '@/navigation/navigation-ref';
import type { AppServices } from '@/services/app-services';
import type { AppStore } from '@/store/create-app-store';
import { enqueueWrite } from '@/store/outbox/enqueue-write';
import type { Write } from '@/store/outbox/operation';
import type { SignInResult } from '@/store/session/start-session';
import { synchronize } from '@/store/sync/synchronize';

import { getRootRoute } from './get-root-route';
import { signInWithSession } from './sign-in';

/** Lets the browser console and end-to-end tests drive the running app. */
export interface DevAppControls {
  services: AppServices;
  store: AppStore;
  signIn(session: SignInResult): Promise<void>;
  enqueueWrite(write: Write): Promise<void>;
  synchronize(): Promise<void>;
  /** Whether `screen`, a root route or a tab, exists in the current session state. */
  hasScreen(screen: string): boolean;
  navigate(screen: string, params?: object): void;
}

declare global {
  var devApp: DevAppControls;
  /** Set before start-up, it replaces the dev API's default address. */
  var devApiUrl: string | undefined;
  /** Set before start-up, it stands for the phone's text size setting. */
  var devFontScale: number | undefined;
}

export function createDevAppControls(store: AppStore, services: AppServices): DevAppControls {
  return {
    services,
    store,
    signIn: (session) => store.dispatch(signInWithSession(session)),
    enqueueWrite: (write) => store.dispatch(enqueueWrite(write)),
    synchronize: () => store.dispatch(synchronize()),
    hasScreen: (screen) =>
      navigationRef.isReady() &&
      Boolean(navigationRef.getRootState()?.routeNames.includes(getRootRoute(screen).name)),
    navigate(screen, params) {
      const route = getRootRoute(screen, params);
      navigationRef.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
    },
  };
}

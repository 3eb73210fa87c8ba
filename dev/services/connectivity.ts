import type { Connectivity } from '@/services/connectivity.service';

export function createBrowserConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      const notifyListener = (): void => listener(navigator.onLine);
      const subscription = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, notifyListener, { signal: subscription.signal });
      }
      notifyListener();
      return () => subscription.abort();
    },
  };
}

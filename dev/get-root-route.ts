import { Tabs } from '@/navigation/tabs';

/** Returns the root stack's route that shows `screen`, which may be a tab. */
export function getRootRoute(screen: string, params?: object): { name: string; params?: object } {
  return screen in Tabs.config.screens
    ? { name: 'Tabs', params: { screen, params } }
    : { name: screen, params };
}

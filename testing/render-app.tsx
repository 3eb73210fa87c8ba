import { getRootRoute } from '@/dev/get-root-route';
import { AppNavigator } from '@/navigation/app-navigator';

import type { TestStoreOptions } from './create-test-store';
import { renderWithProviders } from './render-with-providers';

/** Renders the app's real navigator at `screen`, a root route or a tab. The tabs lie beneath it. */
export function renderApp(
  screen: string,
  { params, ...options }: TestStoreOptions & { params?: object } = {},
) {
  const route = getRootRoute(screen, params);
  const routes = route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route];
  return renderWithProviders(<AppNavigator initialState={{ routes }} />, options);
}

import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { baseApi } from '@/api/base-api';
import { Providers } from '@/app/providers';
import { ToastHost } from '@/components/ui/toast-host';
import type { AppStore } from '@/store/create-app-store';

import { createTestStore, type TestStoreOptions } from './create-test-store';

const renderedStores: AppStore[] = [];

// RTK Query keeps each unused result for a minute, and those timers would keep Jest running.
afterEach(async () => {
  await cleanupAsync();
  renderedStores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState()));
});

/** Renders `element` with a seeded store, test services and a fake API, but no navigator. */
export async function renderWithProviders(element: ReactElement, options?: TestStoreOptions) {
  const context = await createTestStore(options);
  renderedStores.push(context.store);
  await renderAsync(
    <Providers services={context.services} store={context.store}>
      <ToastHost>{element}</ToastHost>
    </Providers>,
  );
  return context;
}

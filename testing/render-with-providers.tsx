import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Providers } from '@/app/providers';

import { createTestStore, type TestStoreOptions } from './create-test-store';

/** Renders `element` with a seeded store, test services and a fake API, but no navigator. */
export async function renderWithProviders(element: ReactElement, options?: TestStoreOptions) {
  const context = await createTestStore(options);
  await renderAsync(
    <Providers services={context.services} store={context.store}>
      {element}
    </Providers>,
  );
  return context;
}

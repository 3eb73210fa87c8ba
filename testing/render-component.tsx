import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/ui/sheet-host';

import type { TestStoreOptions } from './create-test-store';
import { renderWithProviders } from './render-with-providers';

const Stack = createNativeStackNavigator();

/**
 * Renders `element` as the only screen of a stack, which is much faster than loading the app's
 * navigator. `onNavigate` receives the name and params of each route that it tries to open.
 */
export async function renderComponent(element: ReactElement, options?: TestStoreOptions) {
  const onNavigate = jest.fn();
  const onGoBack = jest.fn();
  const result = await renderWithProviders(
    <NavigationContainer
      onUnhandledAction={({ payload }) => {
        const { name, params }: { name?: string; params?: object } = payload ?? {};
        if (name) onNavigate(name, params);
        else onGoBack();
      }}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ComponentUnderTest">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>,
    options,
  );
  return { ...result, onNavigate, onGoBack };
}

import {
  createStaticNavigation,
  DefaultTheme,
  type InitialState,
  type NavigationAction,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '@/hooks/use-theme';

import { navigationRef } from './navigation-ref';
import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);

/** A session change removes the routes beneath a public one such as SOS, leaving nothing to go back to. */
function handleUnhandledAction(action: NavigationAction): void {
  const [firstRouteName] = navigationRef.getRootState()?.routeNames ?? [];
  if (action.type === 'GO_BACK' && firstRouteName !== undefined) {
    navigationRef.resetRoot({ index: 0, routes: [{ name: firstRouteName }] });
  }
}

export function AppNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...colors } }),
    [colors, isDark],
  );
  return (
    <Navigation
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onUnhandledAction={handleUnhandledAction}
    />
  );
}

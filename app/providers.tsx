import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { i18n } from '@/constants/i18n';
import { ServicesProvider } from '@/hooks/use-services';
import { ThemeNameContext } from '@/hooks/use-theme';
import { usePreferredThemeName } from '@/hooks/use-theme-preference';
import type { AppServices } from '@/services/app-services';
import type { AppStore } from '@/store/create-app-store';

export interface AppDependencies {
  services: AppServices;
  store: AppStore;
}

function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <ThemeNameContext value={usePreferredThemeName()}>{children}</ThemeNameContext>;
}

export function Providers({ services, store, children }: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <ServicesProvider value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesProvider>
  );
}

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ErrorBoundary } from '@/components/privacy/error-boundary';
import { SwitcherCover } from '@/components/privacy/switcher-cover';
import { fontAssets } from '@/constants/fonts';
import { redactError } from '@/domain/error-redaction';
import { useDataSync } from '@/hooks/use-data-sync';
import { usePrivacyPreferences } from '@/hooks/use-privacy-preferences';
import { useSessionStatus } from '@/hooks/use-session-status';

import { ProtectedNavigator } from './protected-navigator';
import { type AppDependencies, Providers } from './providers';

function RootContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const sessionStatus = useSessionStatus();
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== 'loading';

  useDataSync();
  usePrivacyPreferences();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <ProtectedNavigator />
      <SwitcherCover />
    </>
  );
}

/** React hands an uncaught render error to the native crash handler directly, message included. */
function throwRedactedError(error: unknown): never {
  throw redactError(error);
}

export function Root(dependencies: AppDependencies): ReactElement {
  return (
    <ErrorBoundary renderFallback={throwRedactedError}>
      <Providers {...dependencies}>
        <RootContent />
      </Providers>
    </ErrorBoundary>
  );
}

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { fontAssets } from '@/constants/fonts';
import { useDataSync } from '@/hooks/use-data-sync';
import { useSessionStatus } from '@/hooks/use-session-status';
import { AppNavigator } from '@/navigation/app-navigator';

import { type AppDependencies, Providers } from './providers';

function RootContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const sessionStatus = useSessionStatus();
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== 'loading';

  useDataSync();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <AppNavigator /> : null;
}

export function Root(dependencies: AppDependencies): ReactElement {
  return (
    <Providers {...dependencies}>
      <RootContent />
    </Providers>
  );
}

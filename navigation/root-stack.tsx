import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TermsScreen } from '@/app/billing/terms.screen';
import { PrivacyScreen } from '@/app/privacy/privacy.screen';
import { SettingsScreen } from '@/app/settings/settings.screen';
import { SosScreen } from '@/app/sos/sos.screen';
import { StorageErrorScreen } from '@/app/sync/storage-error.screen';
import { useSessionStatus } from '@/hooks/use-session-status';

import { RootLayout } from './root-layout';
import { accountRoutes, onboardingRoutes, signedOutRoutes } from './routes/accounts.routes';
import { billingRoutes } from './routes/billing.routes';
import { communityRoutes } from './routes/community.routes';
import { companionRoutes } from './routes/companion.routes';
import { journalRoutes } from './routes/journal.routes';
import { libraryRoutes } from './routes/library.routes';
import { prayerRoutes } from './routes/prayer.routes';
import { privacyRoutes } from './routes/privacy.routes';
import { programmeRoutes } from './routes/programme.routes';
import { syncRoutes } from './routes/sync.routes';
import { toolsRoutes } from './routes/tools.routes';
import { modalOptions } from './screen-options';
import { Tabs } from './tabs';

const useHasStorageError = (): boolean => useSessionStatus() === 'storageError';
const useIsSignedOut = (): boolean => useSessionStatus() === 'signedOut';
const useIsOnboarding = (): boolean => useSessionStatus() === 'onboarding';
const useIsSignedIn = (): boolean => useSessionStatus() === 'signedIn';

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenOptions: { headerShown: false, animation: 'slide_from_right' },
  groups: {
    StorageUnavailable: { if: useHasStorageError, screens: { StorageError: StorageErrorScreen } },
    SignedOut: { if: useIsSignedOut, screens: signedOutRoutes },
    NotOnboarded: { if: useIsOnboarding, screens: onboardingRoutes },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        Settings: SettingsScreen,
        ...accountRoutes,
        ...billingRoutes,
        ...communityRoutes,
        ...journalRoutes,
        ...prayerRoutes,
        ...privacyRoutes,
        ...programmeRoutes,
        ...syncRoutes,
        ...toolsRoutes,
      },
    },
    // These need no session, so a refused token does not close them.
    Public: {
      screens: {
        Sos: { screen: SosScreen, options: modalOptions },
        Privacy: PrivacyScreen,
        Terms: TermsScreen,
        ...companionRoutes,
        ...libraryRoutes,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}

import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.awwab';
const BRAND_COLOR = '#003463';
const ASYNC_STORAGE_SIZE_MB = 100;

const API_URL = process.env.API_URL;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST;

// Expo sets NODE_ENV to production whenever it bundles for a release.
if (process.env.NODE_ENV === 'production') assertReleaseSettings();

function assertReleaseSettings(): void {
  if (!API_URL?.startsWith('https://')) {
    throw new Error(`API_URL is "${API_URL ?? ''}"; a release build expects an https:// address`);
  }
  for (const [name, path] of Object.entries({ GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST })) {
    if (!path) throw new Error(`${name} is not set; a release build expects the Firebase file's path`);
  }
}

// These plugins throw without their configuration files.
const firebasePlugins =
  GOOGLE_SERVICES_JSON && GOOGLE_SERVICE_INFO_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Awwab',
  slug: 'awwab',
  scheme: 'awwab',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: API_URL?.replace(/\/+$/, '') },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    infoPlist: { NSLocationDefaultAccuracyReduced: true, RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-localization',
    'expo-secure-store',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-local-authentication', { faceIDPermission: 'Awwab uses Face ID to unlock the app.' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Awwab uses your location to work out prayer times on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ...firebasePlugins,
  ],
};

const withAsyncStorageSize: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (modConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return modConfig;
  });

/** expo-notifications adds the remote push entitlement, but every notification here is local. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement(withAsyncStorageSize(config));

import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, runExpo } from './run-expo';

const ANDROID_PERMISSION_USES = {
  ACCESS_COARSE_LOCATION: 'prayer times',
  ACCESS_NETWORK_STATE: 'connectivity',
  ACCESS_WIFI_STATE: 'connectivity',
  BILLING: 'subscriptions',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture throws at start-up on Android 14 without it',
  INTERNET: 'the API',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'restoring reminders after a reboot',
  SCHEDULE_EXACT_ALARM: 'reminders at the exact minute',
  USE_BIOMETRIC: 'the app lock',
  USE_FINGERPRINT: 'the app lock before Android 9',
  VIBRATE: 'haptics',
};
const IOS_USAGE_DESCRIPTION_KEYS = ['NSFaceIDUsageDescription', 'NSLocationWhenInUseUsageDescription'];
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'modules'];

function generateNativeProjects(): string {
  const projectDirectory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}

function listLibraryManifestPaths(): string[] {
  const packageDirectories = Object.keys(
    JSON.parse(readFileSync('package-lock.json', 'utf8')).packages,
  ).filter(Boolean);
  const moduleDirectories = readdirSync('modules').map((name) => path.join('modules', name));
  return [...packageDirectories, ...moduleDirectories]
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Gradle adds each library's permissions to the app's, except those marked `tools:node="remove"`. */
async function listMergedPermissions(manifestPaths: string[]): Promise<Set<string>> {
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const permissions = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries)
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  return permissions;
}

async function checkAndroidProject(directory: string): Promise<void> {
  const manifestPath = path.join(directory, 'app/src/main/AndroidManifest.xml');
  const permissions = await listMergedPermissions([manifestPath, ...listLibraryManifestPaths()]);
  const permissionNames = [...permissions].map((permission) => permission.split('.').at(-1));
  assert.deepEqual(permissionNames.toSorted(), Object.keys(ANDROID_PERMISSION_USES).toSorted());
  const manifest = readFileSync(manifestPath, 'utf8');
  assert.match(manifest, /android:allowBackup="false"/);
  // allowBackup does not stop device-to-device transfer from Android 12 on; these rules do.
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.match(
    readFileSync(path.join(directory, 'gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=100$/m,
  );
}

function checkIosProject(directory: string): void {
  const infoPlist = readFileSync(path.join(directory, 'Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g)?.toSorted(), IOS_USAGE_DESCRIPTION_KEYS);
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  assert.doesNotMatch(readFileSync(path.join(directory, 'Awwab.entitlements'), 'utf8'), /aps-environment/);
}

async function checkNativeProjects(): Promise<void> {
  const projectDirectory = generateNativeProjects();
  await checkAndroidProject(path.join(projectDirectory, 'android'));
  checkIosProject(path.join(projectDirectory, 'ios/Awwab'));
  console.log('The native projects request only the expected permissions and exclude data from backups');
}

void checkNativeProjects();

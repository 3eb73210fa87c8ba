import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/secure-storage.service';

import { ENCRYPTION_KEY_NAME } from '../storage/encrypted-storage';

const CREDENTIALS_NAME = 'awwab.credentials';
const INSTALLATION_MARKER_KEY = 'awwab.installed';

export interface Credentials {
  userId: string;
  /** Null after the server refused it. `userId` stays, because it identifies the outbox. */
  sessionToken: string | null;
  deviceToken: string | null;
  issuedAtMs: number;
}

export async function readCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  const json = await secureStorage.getItem(CREDENTIALS_NAME);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export function writeCredentials(secureStorage: SecureStorage, credentials: Credentials): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_NAME, JSON.stringify(credentials));
}

export function removeCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_NAME);
}

/** The iOS keychain outlives the app and AsyncStorage does not, so a missing marker means a new installation. */
export async function removePreviousInstallationSecrets(secureStorage: SecureStorage): Promise<void> {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null) return;
  await removeCredentials(secureStorage);
  await secureStorage.removeItem(ENCRYPTION_KEY_NAME);
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

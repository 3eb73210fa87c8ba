import AsyncStorage from '@react-native-async-storage/async-storage';
import { AESEncryptionKey } from 'expo-crypto';

import type { SecureStorage } from '@/services/secure-storage.service';

import { ENCRYPTED_PREFIX } from './storage-keys';
import { decryptValue, encryptValue } from './value-cipher';

export const ENCRYPTION_KEY_NAME = 'awwab.encryptionKey';

/** JSON values in AsyncStorage, encrypted with AES-GCM. A value's storage key is `prefix` + its name. */
export interface EncryptedStorage {
  listNames(prefix: string): Promise<string[]>;
  /** Reads `names`, or every value under `prefix`. Omits a missing value and rejects on an unreadable one. */
  read<Value>(prefix: string, names?: readonly string[]): Promise<Record<string, Value>>;
  write(prefix: string, valuesByName: Record<string, unknown>): Promise<void>;
  /** Removes `names`, or every value under `prefix`. */
  remove(prefix: string, names?: readonly string[]): Promise<void>;
}

async function listNames(prefix: string): Promise<string[]> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

async function resolveStorageKeys(prefix: string, names?: readonly string[]): Promise<string[]> {
  return (names ?? (await listNames(prefix))).map((name) => prefix + name);
}

async function loadEncryptionKey(secureStorage: SecureStorage): Promise<AESEncryptionKey> {
  const encodedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (encodedKey !== null) return AESEncryptionKey.import(encodedKey, 'hex');
  if ((await listNames(ENCRYPTED_PREFIX)).length > 0) {
    throw new Error(`${ENCRYPTION_KEY_NAME} is missing from secure storage while encrypted values exist`);
  }
  const encryptionKey = await AESEncryptionKey.generate();
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, await encryptionKey.encoded('hex'));
  return encryptionKey;
}

export function createEncryptedStorage(secureStorage: SecureStorage): EncryptedStorage {
  let pendingKey: Promise<AESEncryptionKey> | null = null;

  function getEncryptionKey(): Promise<AESEncryptionKey> {
    pendingKey ??= loadEncryptionKey(secureStorage).catch((error: unknown) => {
      pendingKey = null;
      throw error;
    });
    return pendingKey;
  }

  return {
    listNames,

    async read<Value>(prefix: string, names?: readonly string[]): Promise<Record<string, Value>> {
      const storageKeys = await resolveStorageKeys(prefix, names);
      const entries = await Promise.all(
        storageKeys.map(async (storageKey): Promise<[string, Value][]> => {
          const ciphertext = await AsyncStorage.getItem(storageKey);
          if (ciphertext === null) return [];
          const value = await decryptValue(await getEncryptionKey(), storageKey, ciphertext);
          return [[storageKey.slice(prefix.length), value as Value]];
        }),
      );
      return Object.fromEntries(entries.flat());
    },

    async write(prefix, valuesByName): Promise<void> {
      const encryptedPairs = await Promise.all(
        Object.entries(valuesByName).map(async ([name, value]): Promise<[string, string]> => [
          prefix + name,
          await encryptValue(await getEncryptionKey(), prefix + name, value),
        ]),
      );
      if (encryptedPairs.length > 0) await AsyncStorage.multiSet(encryptedPairs);
    },

    async remove(prefix, names): Promise<void> {
      const storageKeys = await resolveStorageKeys(prefix, names);
      if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
    },
  };
}

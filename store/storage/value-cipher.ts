import { AESSealedData, aesDecryptAsync, aesEncryptAsync, type AESEncryptionKey } from 'expo-crypto';

import { FORMAT_VERSION, migrateValue, type VersionedValue } from './format-migrations';

/** Authenticates `storageKey` with the value, so a value copied to another key does not decrypt. */
export async function encryptValue(
  encryptionKey: AESEncryptionKey,
  storageKey: string,
  value: unknown,
): Promise<string> {
  const encoder = new TextEncoder();
  const versionedValue: VersionedValue = { version: FORMAT_VERSION, value };
  const sealedData = await aesEncryptAsync(encoder.encode(JSON.stringify(versionedValue)), encryptionKey, {
    additionalData: encoder.encode(storageKey),
  });
  return sealedData.combined('base64');
}

export async function decryptValue(
  encryptionKey: AESEncryptionKey,
  storageKey: string,
  ciphertext: string,
): Promise<unknown> {
  // On Android, `fromCombined` accepts only bytes, although its type also allows base64.
  const combinedBytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
  const sealedData = AESSealedData.fromCombined(combinedBytes);
  const outputBytes = await aesDecryptAsync(sealedData, encryptionKey, {
    additionalData: new TextEncoder().encode(storageKey),
  });
  // Before Android 10, the output ends with as many zero bytes as the tag has.
  const plaintext = outputBytes.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
  return migrateValue(storageKey, JSON.parse(new TextDecoder().decode(plaintext)) as VersionedValue);
}

import { AESEncryptionKey } from 'expo-crypto';

import { decryptValue, encryptValue } from './value-cipher';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('expo-crypto');
  return {
    ...crypto,
    async aesDecryptAsync(sealedData: { tagSize: number }, key: unknown, options: unknown) {
      const plaintext = await crypto.aesDecryptAsync(sealedData, key, options);
      const outputBytes = new Uint8Array(plaintext.length + sealedData.tagSize);
      outputBytes.set(plaintext);
      return outputBytes;
    },
  };
});

it('decrypts a value from the zero-padded output of Android 9 and earlier', async () => {
  const key = await AESEncryptionKey.generate();
  const value = { journal: 'الحمد لله 🌙' };

  const ciphertext = await encryptValue(key, 'storageKey', value);

  expect(await decryptValue(key, 'storageKey', ciphertext)).toEqual(value);
});

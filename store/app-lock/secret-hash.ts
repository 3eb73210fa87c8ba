import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** A slow hash would add nothing: whoever can read this one can also read the storage key beside it. */
export async function hashSecret(secret: string, salt: string = randomUUID()): Promise<string> {
  return `${salt}:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + secret)}`;
}

export async function matchesHash(secret: string, hash: string): Promise<boolean> {
  return (await hashSecret(secret, hash.split(':')[0])) === hash;
}

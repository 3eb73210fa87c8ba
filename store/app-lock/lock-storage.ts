import { type AppLock, appLockSchema } from '@/domain/app-lock';
import type { SecureStorage } from '@/services/secure-storage.service';

/** The item outlives a sign-out and an iOS reinstallation, so a new sign-in still needs the PIN. */
function getItemName(userId: string): string {
  return `awwab.appLock.${userId}`;
}

export async function readAppLock(secureStorage: SecureStorage, userId: string): Promise<AppLock | null> {
  const json = await secureStorage.getItem(getItemName(userId));
  return json === null ? null : appLockSchema.parse(JSON.parse(json));
}

export function writeAppLock(
  secureStorage: SecureStorage,
  userId: string,
  lock: AppLock | null,
): Promise<void> {
  return lock === null
    ? secureStorage.removeItem(getItemName(userId))
    : secureStorage.setItem(getItemName(userId), JSON.stringify(lock));
}

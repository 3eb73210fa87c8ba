import type { SecureStorage } from '@/services/secure-storage.service';

const KEY_PREFIX = 'secure-storage:';

export function createBrowserSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}

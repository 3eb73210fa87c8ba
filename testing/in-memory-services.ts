import type { Connectivity } from '@/services/connectivity.service';
import type { Files } from '@/services/files.service';
import type { SecureStorage } from '@/services/secure-storage.service';

export function createInMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createInMemoryConnectivity() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  const connectivity: Connectivity = {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...connectivity,
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createMockFiles(): jest.Mocked<Files> {
  return {
    shareJson: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    shareViewImage: jest.fn().mockResolvedValue(undefined),
    readAssetAsBase64: jest.fn().mockResolvedValue(btoa('font')),
    pickFile: jest.fn().mockResolvedValue(null),
  };
}

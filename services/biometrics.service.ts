import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

export type BiometricKind = 'face' | 'fingerprint';
export type BiometricResult = 'accepted' | 'refused' | 'enrollmentChanged';

/** Never accepts the device passcode, nor a face or finger that was enrolled after `register`. */
export interface Biometrics {
  /** Resolves to null when the phone has no strong biometric enrolled. */
  getKind(): Promise<BiometricKind | null>;
  /** Trusts the biometrics that are enrolled now. Resolves to false when the system refuses. */
  register(prompt: string): Promise<boolean>;
  authenticate(prompt: string): Promise<BiometricResult>;
}

// The system invalidates this item when an enrolment changes. A plain biometric prompt would accept a
// finger that was added by anyone who knows the device passcode.
const PROTECTED_ITEM_NAME = 'awwab.biometricCheck';

function buildOptions(prompt: string): SecureStore.SecureStoreOptions {
  return {
    requireAuthentication: true,
    authenticationPrompt: prompt,
    keychainService: PROTECTED_ITEM_NAME,
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  };
}

export function createBiometrics(): Biometrics {
  return {
    async getKind() {
      if (!SecureStore.canUseBiometricAuthentication()) return null;
      const types = await supportedAuthenticationTypesAsync();
      return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
    },
    async register(prompt) {
      try {
        await SecureStore.deleteItemAsync(PROTECTED_ITEM_NAME, buildOptions(prompt));
        await SecureStore.setItemAsync(PROTECTED_ITEM_NAME, 'registered', buildOptions(prompt));
        return true;
      } catch {
        return false;
      }
    },
    authenticate: (prompt) =>
      SecureStore.getItemAsync(PROTECTED_ITEM_NAME, buildOptions(prompt)).then(
        (item) => (item === null ? 'enrollmentChanged' : 'accepted'),
        () => 'refused',
      ),
  };
}

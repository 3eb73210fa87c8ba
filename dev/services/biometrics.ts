import type { BiometricKind, BiometricResult, Biometrics } from '@/services/biometrics.service';

export class FakeBiometrics implements Biometrics {
  kind: BiometricKind | null = 'fingerprint';
  result: BiometricResult = 'accepted';

  async getKind(): Promise<BiometricKind | null> {
    return this.kind;
  }

  async register(): Promise<boolean> {
    return this.result !== 'refused';
  }

  async authenticate(): Promise<BiometricResult> {
    return this.result;
  }
}

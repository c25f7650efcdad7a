import type {
  BiometricKeyResult,
  BiometricKind,
  KeyStore,
} from '../../src/device/keyStore';
import { WriteFaults } from './WriteFaults';

export class FakeKeyStore implements KeyStore {
  deviceSecret: Uint8Array | null = null;
  isDeviceSecretUnreadable = false;
  biometricKey: Uint8Array | null = null;
  /** Null means that no biometric is enrolled. */
  biometricKind: BiometricKind | null = 'faceId';
  /** How each biometric prompt ends. */
  promptResult: 'success' | 'cancelled' | 'lockedOut' = 'success';
  promptCount = 0;
  private readonly faults: WriteFaults;

  constructor(faults = new WriteFaults()) {
    this.faults = faults;
  }

  /** What a new enrolment does. */
  invalidateBiometricKey() {
    this.biometricKey = null;
  }

  async readDeviceSecret() {
    if (this.isDeviceSecretUnreadable) {
      throw new Error('key store failed to read deviceSecret');
    }
    return this.deviceSecret?.slice() ?? null;
  }

  async writeDeviceSecret(secret: Uint8Array) {
    this.faults.checkWrite();
    this.deviceSecret = secret.slice();
  }

  async deleteDeviceSecret() {
    this.faults.checkWrite();
    this.deviceSecret = null;
    this.isDeviceSecretUnreadable = false;
  }

  async getBiometricKind() {
    return this.biometricKind;
  }

  async writeBiometricKey(key: Uint8Array) {
    this.faults.checkWrite();
    if (!this.biometricKind) {
      throw new Error('writeBiometricKey needs an enrolled biometric');
    }
    this.biometricKey = key.slice();
  }

  async readBiometricKey(): Promise<BiometricKeyResult> {
    if (!this.biometricKind || !this.biometricKey) {
      return { status: 'unavailable' };
    }
    this.promptCount += 1;
    return this.promptResult === 'success'
      ? { status: 'success', key: this.biometricKey.slice() }
      : { status: this.promptResult };
  }

  async deleteBiometricKey() {
    this.faults.checkWrite();
    this.biometricKey = null;
  }
}

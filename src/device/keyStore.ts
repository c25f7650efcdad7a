export type BiometricKind =
  'faceId' | 'touchId' | 'face' | 'fingerprint' | 'iris';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** `unavailable` covers a missing key, a new enrolment and no enrolment. */
export type BiometricFailure = 'cancelled' | 'lockedOut' | 'unavailable';

export type BiometricKeyResult =
  { status: 'success'; key: Uint8Array } | { status: BiometricFailure };

export interface KeyStore {
  /** Returns null only when no secret is stored. Rejects on a failed read. */
  readDeviceSecret(): Promise<Uint8Array | null>;
  writeDeviceSecret(secret: Uint8Array): Promise<void>;
  deleteDeviceSecret(): Promise<void>;
  /** Returns null when no strong biometric is enrolled. */
  getBiometricKind(): Promise<BiometricKind | null>;
  /** Never prompts, so enabling biometrics looks the same in both vaults. */
  writeBiometricKey(key: Uint8Array): Promise<void>;
  readBiometricKey(prompt: BiometricPrompt): Promise<BiometricKeyResult>;
  deleteBiometricKey(): Promise<void>;
}

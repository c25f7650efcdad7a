export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const AUTO_LOCK_SECONDS = [0, 60, 300] as const;

/** Shared by both vaults, and readable while locked. */
export interface DeviceSettings {
  theme: (typeof THEME_PREFERENCES)[number];
  /** Whether the lock screen shows the biometric button. */
  biometricsEnabled: boolean;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  theme: 'system',
  biometricsEnabled: false,
};

export interface GeneratorOptions {
  length: number;
  uppercase: boolean;
  lowercase: boolean;
  digits: boolean;
  symbols: boolean;
  avoidAmbiguous: boolean;
}

/** Stored unencrypted, once per vault. */
export interface VaultSettings {
  autoLockSeconds: (typeof AUTO_LOCK_SECONDS)[number];
  remindersEnabled: boolean;
  autofillEnabled: boolean;
  /** An ISO timestamp. */
  lastBackupAt: string | null;
  generator: GeneratorOptions;
}

export const DEFAULT_VAULT_SETTINGS: VaultSettings = {
  autoLockSeconds: 60,
  remindersEnabled: false,
  autofillEnabled: false,
  lastBackupAt: null,
  generator: {
    length: 20,
    uppercase: true,
    lowercase: true,
    digits: true,
    symbols: true,
    avoidAmbiguous: true,
  },
};

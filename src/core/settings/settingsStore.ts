import type { SettingsStorage } from '../../device/settingsStorage';
import {
  DEFAULT_DEVICE_SETTINGS,
  DEFAULT_VAULT_SETTINGS,
} from '../../models/settings';
import type { VaultId } from '../../models/vaultId';

function createSettingsStore<T extends object>(
  storage: SettingsStorage,
  key: string,
  defaults: T,
) {
  return {
    /** Unreadable settings must not block an unlock, so they read as defaults. */
    async read(): Promise<T> {
      try {
        const json = await storage.getItem(key);
        return { ...defaults, ...(JSON.parse(json ?? '{}') as Partial<T>) };
      } catch {
        return defaults;
      }
    },
    write: (settings: T) => storage.setItem(key, JSON.stringify(settings)),
    remove: () => storage.removeItem(key),
  };
}

export function createDeviceSettingsStore(storage: SettingsStorage) {
  return createSettingsStore(storage, 'settings', DEFAULT_DEVICE_SETTINGS);
}

export function createVaultSettingsStore(
  storage: SettingsStorage,
  vaultId: VaultId,
) {
  return createSettingsStore(
    storage,
    `settings.${vaultId}`,
    DEFAULT_VAULT_SETTINGS,
  );
}

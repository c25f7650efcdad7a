import type { VaultRecord } from '../../src/models/vaultRecord';

/** A change to the device's storage, made while the app is not running. */
export type StorageAction =
  | 'reset'
  | 'loadSampleVault'
  | 'loadEmptyVault'
  | 'damageRecord'
  | 'damageVault'
  | 'damageHeader'
  | 'raiseFormatVersion';

export interface LaunchOptions {
  storageAction?: StorageAction;
  /** Added to the main vault after `storageAction`. */
  addedRecords?: VaultRecord[];
  /** How many records of `createMixedRecords` to add as well. */
  mixedRecordCount?: number;
  /** The deep link that launches the app. */
  launchUrl?: string;
}

const STORAGE_KEY = 'launchOptions';

/** Reloads the page. `options` applies to that launch only. */
export function restartApp(options: LaunchOptions): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(options));
  window.parent.location.reload();
}

export function takeLaunchOptions(): LaunchOptions {
  const json = sessionStorage.getItem(STORAGE_KEY) ?? '{}';
  sessionStorage.removeItem(STORAGE_KEY);
  return JSON.parse(json) as LaunchOptions;
}

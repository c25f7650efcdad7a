import type { AppLifecycle } from './appLifecycle';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CryptoProvider } from './crypto';
import type { DatabaseProvider } from './database';
import type { Display } from './display';
import type { Extensions } from './extensions';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { KeyStore } from './keyStore';
import type { Links } from './links';
import type { Notifications } from './notifications';
import type { Permission } from './permission';
import type { Pickers } from './pickers';
import type { SettingsStorage } from './settingsStorage';
import type { Thumbnailer } from './thumbnailer';
import type { DeviceViews } from './views';

/** The services that the vault's keys and storage depend on. */
export interface StorageServices {
  clock: Clock;
  crypto: CryptoProvider;
  databases: DatabaseProvider;
  fileSystem: FileSystem;
  keyStore: KeyStore;
  settingsStorage: SettingsStorage;
}

/** Everything that the app needs from the device. An entry point creates it. */
export interface Services extends StorageServices {
  appLifecycle: AppLifecycle;
  cameraPermission: Permission;
  clipboard: Clipboard;
  display: Display;
  extensions: Extensions;
  haptics: Haptics;
  links: Links;
  notifications: Notifications;
  pickers: Pickers;
  thumbnailer: Thumbnailer;
  views: DeviceViews;
}

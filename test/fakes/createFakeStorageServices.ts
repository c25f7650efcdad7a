import type { StorageServices } from '../../src/device/services';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createNodeCrypto } from './createNodeCrypto';
import { createNodeDatabases } from './createNodeDatabases';
import { createNodeFileSystem } from './createNodeFileSystem';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { FakeKeyStore } from './FakeKeyStore';
import { FakeSettingsStorage } from './FakeSettingsStorage';
import { WriteFaults } from './WriteFaults';

interface FakeStorageServices extends StorageServices {
  clock: FakeClock;
  keyStore: FakeKeyStore;
  settingsStorage: FakeSettingsStorage;
  faults: WriteFaults;
  /** Holds `data`, `temporary` and `cache`, where pickers leave copies. */
  rootDirectory: string;
}

export interface FakeStorageOptions {
  /** Runs Argon2id with the header's memory size instead of the minimum. */
  hasRealArgon2Cost?: boolean;
  /** Syncs writes, and completes I/O on a later turn of the event loop. */
  hasRealIoCost?: boolean;
}

/** Real AES-GCM, SQLite and files, in a new temporary directory. */
export function createFakeStorageServices({
  hasRealArgon2Cost = false,
  hasRealIoCost = false,
}: FakeStorageOptions = {}): FakeStorageServices {
  const rootDirectory = createTemporaryDirectory();
  const faults = new WriteFaults();
  return {
    clock: createFakeClock(),
    crypto: createNodeCrypto({ hasRealArgon2Cost }),
    databases: createNodeDatabases(faults, hasRealIoCost),
    fileSystem: createNodeFileSystem(rootDirectory, faults, hasRealIoCost),
    keyStore: new FakeKeyStore(faults),
    settingsStorage: new FakeSettingsStorage(faults),
    faults,
    rootDirectory,
  };
}

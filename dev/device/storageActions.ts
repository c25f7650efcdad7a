import { clear } from 'idb-keyval';

import { createVaultManager } from '../../src/core/vault/createVaultManager';
import { FORMAT_VERSION } from '../../src/core/vault/format';
import type { StorageServices } from '../../src/device/services';
import type { VaultRecord } from '../../src/models/vaultRecord';
import { createMixedRecords } from '../sampleVault/createMixedRecords';
import {
  createEmptyVault,
  createSampleVault,
} from '../sampleVault/createVault';
import { MAIN_PASSCODE } from '../sampleVault/passcodes';
import { resetDeviceState } from './deviceState';
import type { LaunchOptions, StorageAction } from './launchOptions';

async function resetDevice(): Promise<void> {
  resetDeviceState();
  await clear();
}

/** Does nothing before a vault exists. */
async function executeOnStoredDatabase(
  { databases, fileSystem }: StorageServices,
  fileName: string,
  sql: string,
): Promise<void> {
  const directory = fileSystem.dataDirectory;
  if (await fileSystem.getFileSize(`${directory}/${fileName}`)) {
    const location = { directory, fileName };
    const database = await databases.open(location, { mustExist: true });
    await database.execute(sql);
    await database.close();
  }
}

async function runStorageAction(
  action: StorageAction,
  services: StorageServices,
): Promise<void> {
  switch (action) {
    case 'reset':
      return resetDevice();
    case 'loadSampleVault':
      await resetDevice();
      return createSampleVault(services);
    case 'loadEmptyVault':
      await resetDevice();
      return createEmptyVault(services);
    case 'damageRecord':
      return executeOnStoredDatabase(
        services,
        'main/vault.sqlite',
        `UPDATE records SET sealed = zeroblob(length(sealed))
         WHERE rowid = (SELECT max(rowid) FROM records)`,
      );
    case 'damageVault':
      return executeOnStoredDatabase(
        services,
        'main/vault.sqlite',
        'DROP TABLE records',
      );
    case 'damageHeader':
      return executeOnStoredDatabase(
        services,
        'header.sqlite',
        'DROP TABLE header',
      );
    case 'raiseFormatVersion':
      return executeOnStoredDatabase(
        services,
        'header.sqlite',
        `PRAGMA user_version = ${FORMAT_VERSION + 1}`,
      );
  }
}

async function addRecords(services: StorageServices, records: VaultRecord[]) {
  const manager = createVaultManager(services, {
    onVaultErased: async () => undefined,
  });
  const result = await manager.unlockWithPasscode(MAIN_PASSCODE);
  if (result.status !== 'success') {
    throw new Error(`unlockWithPasscode returned ${JSON.stringify(result)}`);
  }
  await result.session.commit({ putRecords: records });
  await result.session.close();
}

/** Makes the changes that `options` asks for, before the app starts. */
export async function prepareStorage(
  { storageAction, addedRecords = [], mixedRecordCount = 0 }: LaunchOptions,
  services: StorageServices,
): Promise<void> {
  if (storageAction) {
    await runStorageAction(storageAction, services);
  }
  const records = [...addedRecords, ...createMixedRecords(mixedRecordCount)];
  if (records.length > 0) {
    await addRecords(services, records);
  }
}

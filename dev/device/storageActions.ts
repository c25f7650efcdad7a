import { clear } from 'idb-keyval';

import { FORMAT_VERSION } from '../../src/core/vault/format';
import type { StorageServices } from '../../src/device/services';
import {
  createEmptyVault,
  createSampleVault,
} from '../sampleVault/createVault';
import { resetDeviceState } from './deviceState';
import type { StorageAction } from './launchOptions';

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

export async function runStorageAction(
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
    case 'raiseFormatVersion':
      return executeOnStoredDatabase(
        services,
        'header.sqlite',
        `PRAGMA user_version = ${FORMAT_VERSION + 1}`,
      );
  }
}

import { KEY_LENGTH } from '../../device/crypto';
import type { Database } from '../../device/database';
import type { FileSystem } from '../../device/fileSystem';
import type { StorageServices } from '../../device/services';
import type { VaultId } from '../../models/vaultId';
import { isDatabaseDamage } from './faults';
import { getAssociatedData } from './format';
import { openDatabase, SET_FORMAT_VERSION } from './sqlite';

const DATABASE_FILE_NAME = 'vault.sqlite';

const CREATE_TABLES = [
  'CREATE TABLE records (id TEXT PRIMARY KEY, sealed BLOB NOT NULL) STRICT',
  'CREATE TABLE entries (id TEXT PRIMARY KEY, sealed BLOB NOT NULL) STRICT',
  'CREATE TABLE key_check (id INTEGER PRIMARY KEY, sealed BLOB NOT NULL) STRICT',
].map(sql => ({ sql }));

function getVaultDirectory(fileSystem: FileSystem, vaultId: VaultId) {
  return `${fileSystem.dataDirectory}/${vaultId}`;
}

export function getFilesDirectory(fileSystem: FileSystem, vaultId: VaultId) {
  return `${getVaultDirectory(fileSystem, vaultId)}/files`;
}

function connect(
  services: StorageServices,
  vaultId: VaultId,
  options: { mustExist: boolean },
) {
  const directory = getVaultDirectory(services.fileSystem, vaultId);
  const location = { directory, fileName: DATABASE_FILE_NAME };
  return openDatabase(services, location, options);
}

/**
 * Replaces a vault's records and files with an empty database for `dataKey`.
 * An unused vault gets one too, so that a decoy can't be told by its presence.
 */
export async function resetVaultStorage(
  services: StorageServices,
  vaultId: VaultId,
  dataKey: Uint8Array,
): Promise<void> {
  const { crypto, fileSystem } = services;
  const directory = getVaultDirectory(fileSystem, vaultId);
  await fileSystem.createDirectory(directory);
  for (const name of await fileSystem.listDirectory(directory)) {
    await fileSystem.remove(`${directory}/${name}`);
  }
  await fileSystem.createDirectory(getFilesDirectory(fileSystem, vaultId));

  const keyCheck = await crypto.encrypt(
    dataKey,
    Uint8Array.of(0),
    getAssociatedData(vaultId, 'keyCheck'),
  );
  const { database } = await connect(services, vaultId, { mustExist: false });
  try {
    await database.executeTransaction([
      ...CREATE_TABLES,
      { sql: 'INSERT INTO key_check VALUES (?, ?)', parameters: [1, keyCheck] },
      SET_FORMAT_VERSION,
    ]);
  } finally {
    await database.close();
  }
}

/** Rejects unless the database exists and its records can be listed. */
export async function openVaultDatabase(
  services: StorageServices,
  vaultId: VaultId,
): Promise<Database> {
  const { database } = await connect(services, vaultId, { mustExist: true });
  try {
    // Visits every row, so that a damaged table is a fault of the unlock.
    await database.execute('SELECT sum(length(sealed)) FROM records');
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function readMainKeyCheck(services: StorageServices) {
  const { database } = await connect(services, 'main', { mustExist: true });
  try {
    const [row] = await database.execute('SELECT sealed FROM key_check');
    return row?.sealed as Uint8Array | undefined;
  } finally {
    await database.close();
  }
}

/**
 * Tells the main vault's key from one that an earlier vault left behind. It is
 * false for a damaged database, whose fault only the passcode may reach.
 */
export async function isMainDataKey(
  services: StorageServices,
  key: Uint8Array,
): Promise<boolean> {
  const sealed = await readMainKeyCheck(services).catch((error: unknown) => {
    if (!isDatabaseDamage(error)) {
      throw error;
    }
  });
  if (!sealed || key.length !== KEY_LENGTH) {
    return false;
  }
  const associatedData = getAssociatedData('main', 'keyCheck');
  return (await services.crypto.decrypt(key, sealed, associatedData)) !== null;
}

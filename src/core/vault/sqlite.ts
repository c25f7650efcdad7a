import type {
  Database,
  DatabaseLocation,
  SqlStatement,
} from '../../device/database';
import type { StorageServices } from '../../device/services';
import { DamagedDatabaseError, VaultFaultError } from './faults';
import { FORMAT_VERSION } from './format';

const CONNECTION_SETTINGS = [
  // Unlike the default DELETE mode, TRUNCATE syncs the step that commits.
  'PRAGMA journal_mode = TRUNCATE',
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  'PRAGMA secure_delete = ON',
];

/** Belongs in the transaction that creates a database's tables. */
export const SET_FORMAT_VERSION: SqlStatement = {
  sql: `PRAGMA user_version = ${FORMAT_VERSION}`,
};

/**
 * Opens a connection for durable writes, and refuses a newer format before
 * anything can change it. `isEmpty` means that no tables were committed.
 */
export async function openDatabase(
  { databases, fileSystem }: StorageServices,
  location: DatabaseLocation,
  options: { mustExist: boolean },
): Promise<{ database: Database; isEmpty: boolean }> {
  const path = `${location.directory}/${location.fileName}`;
  if (options.mustExist && (await fileSystem.getFileSize(path)) === null) {
    throw new DamagedDatabaseError(`${location.fileName} is missing`);
  }
  const database = await databases.open(location, options);
  try {
    const [row] = await database.execute('PRAGMA user_version');
    const version = Number(row?.user_version);
    if (version > FORMAT_VERSION) {
      throw new VaultFaultError(
        'newerFormat',
        `${location.fileName} has format version ${version}`,
      );
    }
    for (const setting of CONNECTION_SETTINGS) {
      await database.execute(setting);
    }
    return { database, isEmpty: version === 0 };
  } catch (error) {
    await database.close();
    throw error;
  }
}

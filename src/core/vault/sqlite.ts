import type {
  Database,
  DatabaseLocation,
  DatabaseProvider,
  SqlStatement,
} from '../../device/database';
import { VaultFaultError } from './faults';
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
  databases: DatabaseProvider,
  location: DatabaseLocation,
  options: { mustExist: boolean },
): Promise<{ database: Database; isEmpty: boolean }> {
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

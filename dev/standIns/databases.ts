import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type {
  Database,
  DatabaseProvider,
  SqlRow,
  SqlStatement,
} from '../../src/device/database';
import { getEntry, readFile, writeFile } from './disk';

const sqlJs = initSqlJs({ locateFile: name => `/sql.js/${name}` });

/** Open files, so that a query does not read its whole file again. */
const connections = new Map<string, SqlJsDatabase>();

function runStatement(
  connection: SqlJsDatabase,
  { sql, parameters }: SqlStatement,
): SqlRow[] {
  const statement = connection.prepare(sql, parameters);
  const rows: SqlRow[] = [];
  while (statement.step()) {
    rows.push(statement.getAsObject());
  }
  statement.free();
  return rows;
}

async function getConnection(path: string): Promise<SqlJsDatabase> {
  const connection =
    connections.get(path) ?? new (await sqlJs).Database(await readFile(path));
  connections.set(path, connection);
  return connection;
}

function closeConnection(path: string): void {
  connections.get(path)?.close();
  connections.delete(path);
}

/**
 * Runs `operation` on the copy in memory, then replaces the file if the copy
 * changed. A failed operation or write discards the copy, and changes nothing.
 */
async function writeToFile<T>(
  path: string,
  operation: (connection: SqlJsDatabase) => T,
): Promise<T> {
  const storedBytes = await readFile(path);
  const connection = await getConnection(path);
  try {
    // An export resets the connection's pragmas.
    connection.run('PRAGMA secure_delete = ON');
    const result = operation(connection);
    const bytes = connection.export();
    if (indexedDB.cmp(bytes, storedBytes) !== 0) {
      await writeFile(path, bytes);
    }
    return result;
  } catch (error) {
    closeConnection(path);
    throw error;
  }
}

function openDatabaseFile(path: string): Database {
  return {
    async execute(sql, parameters) {
      const run = (connection: SqlJsDatabase) =>
        runStatement(connection, { sql, parameters });
      if (!/^\s*SELECT/.test(sql)) {
        return writeToFile(path, run);
      }
      // As on a phone, a query lets the UI run. It fails once the file is gone.
      if (!(await getEntry(path))) {
        throw new Error(`No database exists at path ${path}`);
      }
      return run(await getConnection(path));
    },
    executeTransaction: statements =>
      writeToFile(path, connection => {
        connection.run('BEGIN');
        statements.forEach(statement => runStatement(connection, statement));
        connection.run('COMMIT');
      }),
    close: async () => closeConnection(path),
  };
}

export const databases: DatabaseProvider = {
  async open({ directory, fileName }, { mustExist }) {
    const path = `${directory}/${fileName}`;
    if (!(await getEntry(path))) {
      if (mustExist) {
        throw new Error(`No database exists at path ${path}`);
      }
      await writeFile(path, new Uint8Array());
    }
    closeConnection(path);
    return openDatabaseFile(path);
  },
};

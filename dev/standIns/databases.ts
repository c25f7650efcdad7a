import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type {
  Database,
  DatabaseProvider,
  SqlRow,
  SqlStatement,
} from '../../src/device/database';
import { getEntry, readFile, writeFile } from './disk';

const sqlJs = initSqlJs({ locateFile: name => `/sql.js/${name}` });

function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return indexedDB.cmp(left, right) === 0;
}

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

/**
 * Runs `operation` on a copy of the file in memory, then replaces the file if
 * the copy changed. A failed operation or write therefore changes nothing.
 */
async function runOnFile<T>(
  path: string,
  operation: (connection: SqlJsDatabase) => T,
): Promise<T> {
  const storedBytes = await readFile(path);
  const connection = new (await sqlJs).Database(storedBytes.slice());
  try {
    // A connection's pragmas do not outlive the operation that sets them.
    connection.run('PRAGMA secure_delete = ON');
    const result = operation(connection);
    const bytes = connection.export();
    if (!areBytesEqual(bytes, storedBytes)) {
      await writeFile(path, bytes);
    }
    return result;
  } finally {
    connection.close();
  }
}

function openDatabaseFile(path: string): Database {
  return {
    execute: (sql, parameters) =>
      runOnFile(path, connection =>
        runStatement(connection, { sql, parameters }),
      ),
    executeTransaction: statements =>
      runOnFile(path, connection => {
        connection.run('BEGIN');
        statements.forEach(statement => runStatement(connection, statement));
        connection.run('COMMIT');
      }),
    close: async () => undefined,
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
    return openDatabaseFile(path);
  },
};

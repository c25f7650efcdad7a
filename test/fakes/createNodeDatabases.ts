import { setImmediate } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

import type {
  Database,
  DatabaseProvider,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../src/device/database';
import type { WriteFaults } from './WriteFaults';

const DISK_FULL_MESSAGE = 'database or disk is full';
const READ_OR_CONNECTION_SETTING = /^\s*(SELECT|PRAGMA (?!user_version\s*=))/i;

function convertBuffers(row: SqlRow): SqlRow {
  for (const column in row) {
    const value = row[column];
    if (Buffer.isBuffer(value)) {
      row[column] = new Uint8Array(
        value.buffer,
        value.byteOffset,
        value.length,
      );
    }
  }
  return row;
}

function wrapConnection(
  connection: Sqlite.Database,
  faults: WriteFaults,
  hasRealIoCost: boolean,
): Database {
  function runStatement({ sql, parameters = [] }: SqlStatement): SqlRow[] {
    const statement = connection.prepare<SqlValue[], SqlRow>(
      hasRealIoCost
        ? sql
        : sql.replace(/synchronous = FULL/, 'synchronous = 0'),
    );
    if (statement.reader) {
      return statement.all(...parameters).map(convertBuffers);
    }
    statement.run(...parameters);
    return [];
  }

  return {
    async execute(sql, parameters) {
      if (hasRealIoCost) {
        await setImmediate();
      }
      if (!READ_OR_CONNECTION_SETTING.test(sql)) {
        faults.checkWrite(DISK_FULL_MESSAGE);
      }
      return runStatement({ sql, parameters });
    },
    async executeTransaction(statements) {
      if (statements.length === 0) {
        throw new Error('executeTransaction received no statements');
      }
      connection.transaction(() => {
        statements.forEach(runStatement);
        faults.checkWrite(DISK_FULL_MESSAGE);
      })();
    },
    async close() {
      connection.close();
    },
  };
}

export function createNodeDatabases(
  faults: WriteFaults,
  hasRealIoCost: boolean,
): DatabaseProvider {
  return {
    async open({ directory, fileName }, { mustExist }) {
      const connection = new Sqlite(`${directory}/${fileName}`, {
        fileMustExist: mustExist,
      });
      return wrapConnection(connection, faults, hasRealIoCost);
    },
  };
}

import type { Database, SqlRow, SqlStatement } from '../../device/database';
import type { StorageServices } from '../../device/services';
import type { VaultId } from '../../models/vaultId';
import { decodeUtf8, encodeUtf8 } from '../bytes';
import { detectStorageFull } from '../detectStorageFull';
import { throwIfAborted } from '../errors';
import { getAssociatedData } from './format';
import type { RecordChange, StoredRecord, VaultSession } from './types';

/**
 * Ciphers block the JavaScript thread. Each batch of records awaits one native
 * query, which lets the UI run without a timer.
 */
const BATCH_SIZE = 250;

const TABLE_NAMES = { record: 'records', entry: 'entries' } as const;
type RowKind = keyof typeof TABLE_NAMES;

type RecordStore = Pick<
  VaultSession,
  'readRecords' | 'commit' | 'readEntry' | 'writeEntry'
>;

/** The caller runs one method at a time, and keeps `dataKey` until it ends. */
export function createRecordStore(
  { crypto, fileSystem }: StorageServices,
  vault: { vaultId: VaultId; dataKey: Uint8Array; database: Database },
  lockSignal: AbortSignal,
): RecordStore {
  const { vaultId, dataKey, database } = vault;

  /** Returns null when the row fails authentication. */
  async function decryptRow<T>(kind: RowKind, { id, sealed }: SqlRow) {
    const plaintext = await crypto.decrypt(
      dataKey,
      sealed as Uint8Array,
      getAssociatedData(vaultId, kind, String(id)),
    );
    return plaintext && (JSON.parse(decodeUtf8(plaintext)) as T);
  }

  async function createPutStatement(
    kind: RowKind,
    id: string,
    value: unknown,
  ): Promise<SqlStatement> {
    const sealed = await crypto.encrypt(
      dataKey,
      encodeUtf8(JSON.stringify(value)),
      getAssociatedData(vaultId, kind, id),
    );
    return {
      sql: `INSERT INTO ${TABLE_NAMES[kind]} VALUES (?, ?)
        ON CONFLICT (id) DO UPDATE SET sealed = excluded.sealed`,
      parameters: [id, sealed],
    };
  }

  function createDeleteStatement(kind: RowKind, id: string): SqlStatement {
    return {
      sql: `DELETE FROM ${TABLE_NAMES[kind]} WHERE id = ?`,
      parameters: [id],
    };
  }

  async function commitStatements(statements: SqlStatement[]) {
    if (statements.length > 0) {
      await detectStorageFull(
        fileSystem,
        database.executeTransaction(statements),
      );
    }
  }

  async function readRecords<T extends StoredRecord>() {
    const records: T[] = [];
    const damagedRecordIds: string[] = [];
    let rows: SqlRow[] = [];
    do {
      rows = await database.execute(
        `SELECT rowid AS row_id, id, sealed FROM records
          WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_SIZE}`,
        [rows[rows.length - 1]?.row_id ?? 0],
      );
      const batch = await Promise.all(
        rows.map(row => decryptRow<T>('record', row)),
      );
      throwIfAborted(lockSignal);
      rows.forEach((row, index) => {
        const record = batch[index];
        if (record) {
          records.push(record);
        } else {
          damagedRecordIds.push(String(row.id));
        }
      });
    } while (rows.length === BATCH_SIZE);
    return { records, damagedRecordIds };
  }

  async function commit({
    putRecords = [],
    deleteRecordIds = [],
  }: RecordChange) {
    const statements = deleteRecordIds.map(id =>
      createDeleteStatement('record', id),
    );
    for (const [index, record] of putRecords.entries()) {
      if (index > 0 && index % BATCH_SIZE === 0) {
        await database.execute('SELECT 1');
      }
      statements.push(await createPutStatement('record', record.id, record));
    }
    await commitStatements(statements);
  }

  async function readEntry<T>(name: string) {
    const [row] = await database.execute(
      'SELECT id, sealed FROM entries WHERE id = ?',
      [name],
    );
    return row ? decryptRow<T>('entry', row) : null;
  }

  async function writeEntry(name: string, value: unknown) {
    await commitStatements([
      value === null || value === undefined
        ? createDeleteStatement('entry', name)
        : await createPutStatement('entry', name, value),
    ]);
  }

  return { readRecords, commit, readEntry, writeEntry };
}

import type { Scalar, SQLBatchTuple } from '@op-engineering/op-sqlite';

import type { SqlRow, SqlStatement, SqlValue } from '../database';

/**
 * `executeBatch` reads parameters that start with an object, such as a blob,
 * as a list of parameter sets. A list of one set is never ambiguous.
 */
export function toBatchCommand({
  sql,
  parameters = [],
}: SqlStatement): SQLBatchTuple {
  return [sql, [parameters]];
}

/** op-sqlite returns each blob as an ArrayBuffer, and never a boolean. */
export function toSqlRow(row: Record<string, Scalar>): SqlRow {
  const sqlRow: SqlRow = {};
  for (const [column, value] of Object.entries(row)) {
    sqlRow[column] =
      value instanceof ArrayBuffer
        ? new Uint8Array(value)
        : (value as SqlValue);
  }
  return sqlRow;
}

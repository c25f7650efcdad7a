import type { Argon2Parameters } from '../../device/crypto';
import type { Database, SqlRow, SqlStatement } from '../../device/database';
import { VAULT_IDS, type VaultId } from '../../models/vaultId';
import type { Backoff } from './backoff';
import { DamagedDatabaseError } from './faults';
import { SET_FORMAT_VERSION } from './sqlite';

export interface Header {
  salt: Uint8Array;
  argon2: Argon2Parameters;
  /** The key slots. An unused one is random bytes. */
  wrappedDataKeys: Record<VaultId, Uint8Array>;
  backoffs: Record<VaultId, Backoff>;
  /** The erased vault that onboarding sets up next. */
  setupVaultId: VaultId | null;
  /** The decoy's passcode was chosen without comparing it with main's. */
  isPasscodeComparisonPending: boolean;
  /** The decoy's slot is erased, and its storage may not be yet. */
  isDecoyCleanupPending: boolean;
}

const CREATE_TABLES: SqlStatement[] = [
  {
    sql: `CREATE TABLE header (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      salt BLOB NOT NULL,
      argon2_memory_kib INTEGER NOT NULL,
      argon2_pass_count INTEGER NOT NULL,
      argon2_parallelism INTEGER NOT NULL,
      setup_vault_id TEXT,
      is_passcode_comparison_pending INTEGER NOT NULL,
      is_decoy_cleanup_pending INTEGER NOT NULL
    ) STRICT`,
  },
  {
    sql: `CREATE TABLE key_slots (
      vault_id TEXT PRIMARY KEY,
      wrapped_data_key BLOB NOT NULL,
      failed_attempts INTEGER NOT NULL,
      locked_until_boot_id TEXT,
      locked_until_uptime_ms REAL
    ) STRICT`,
  },
];

function getWriteStatements(header: Header): SqlStatement[] {
  const slotStatements = VAULT_IDS.map(vaultId => {
    const { failedAttempts, lockedUntil } = header.backoffs[vaultId];
    return {
      sql: 'REPLACE INTO key_slots VALUES (?, ?, ?, ?, ?)',
      parameters: [
        vaultId,
        header.wrappedDataKeys[vaultId],
        failedAttempts,
        lockedUntil?.bootId ?? null,
        lockedUntil?.uptimeMs ?? null,
      ],
    };
  });
  return [
    {
      sql: 'REPLACE INTO header VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
      parameters: [
        1,
        header.salt,
        header.argon2.memoryKib,
        header.argon2.passCount,
        header.argon2.parallelism,
        header.setupVaultId,
        Number(header.isPasscodeComparisonPending),
        Number(header.isDecoyCleanupPending),
      ],
    },
    ...slotStatements,
  ];
}

export function createHeader(database: Database, header: Header) {
  return database.executeTransaction([
    ...CREATE_TABLES,
    ...getWriteStatements(header),
    SET_FORMAT_VERSION,
  ]);
}

export function writeHeader(database: Database, header: Header) {
  return database.executeTransaction(getWriteStatements(header));
}

function parseBackoff(slot: SqlRow): Backoff {
  const bootId = slot.locked_until_boot_id;
  return {
    failedAttempts: Number(slot.failed_attempts),
    lockedUntil:
      typeof bootId === 'string'
        ? { bootId, uptimeMs: Number(slot.locked_until_uptime_ms) }
        : null,
  };
}

export async function readHeader(database: Database): Promise<Header> {
  const [row] = await database.execute('SELECT * FROM header');
  const slots = await database.execute('SELECT * FROM key_slots');
  const main = slots.find(slot => slot.vault_id === 'main');
  const decoy = slots.find(slot => slot.vault_id === 'decoy');
  if (!row || !main || !decoy) {
    throw new DamagedDatabaseError('header or key_slots is missing a row');
  }
  // The tables are STRICT, so SQLite guarantees each column's type.
  return {
    salt: row.salt as Uint8Array,
    argon2: {
      memoryKib: Number(row.argon2_memory_kib),
      passCount: Number(row.argon2_pass_count),
      parallelism: Number(row.argon2_parallelism),
    },
    wrappedDataKeys: {
      main: main.wrapped_data_key as Uint8Array,
      decoy: decoy.wrapped_data_key as Uint8Array,
    },
    backoffs: { main: parseBackoff(main), decoy: parseBackoff(decoy) },
    setupVaultId: VAULT_IDS.find(id => id === row.setup_vault_id) ?? null,
    isPasscodeComparisonPending: row.is_passcode_comparison_pending === 1,
    isDecoyCleanupPending: row.is_decoy_cleanup_pending === 1,
  };
}

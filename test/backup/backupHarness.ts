import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';

import Sqlite from 'better-sqlite3';

import { readHeader, unlockHeader } from '../../src/core/backup/backupHeader';
import { verifyBackup } from '../../src/core/backup/readBackup';
import { mapFileIds } from '../../src/core/backup/recordFiles';
import type { BackupOptions } from '../../src/core/backup/types';
import { getBackupDirectory } from '../../src/core/backup/unsavedBackups';
import { CHUNK_LENGTH } from '../../src/core/files/chunkedStream';
import type { VaultSession } from '../../src/core/vault/types';
import type { VaultRecord } from '../../src/models/vaultRecord';
import {
  createBackup,
  planRestore,
  restoreBackup,
} from '../../src/reducers/backupThunks';
import {
  buildDirectory,
  buildIdentityDocument,
  buildMedicalCard,
  buildVaultFile,
} from '../builders/buildDocuments';
import {
  buildApiCredential,
  buildLogin,
  buildTotp,
} from '../builders/buildLogin';
import { buildNote } from '../builders/buildNote';
import {
  buildBankAccount,
  buildLicence,
  buildLoyaltyCard,
  buildPaymentCard,
} from '../builders/buildWalletRecords';
import { openVaultStore } from '../support/openVaultStore';
import type { VaultOptions } from '../support/setUpVault';

export const PASSPHRASE = 'crème brûlée at noon';
export const LATER = '2026-07-01T00:00:00.000Z';

export type OpenVault = Awaited<ReturnType<typeof openVaultStore>>;

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Every record type, nested directories, and a file of more than one chunk. */
export async function buildEveryRecord({
  files,
}: VaultSession): Promise<VaultRecord[]> {
  const writeFile = (byteCount: number) =>
    files.writeBytes(randomBytes(byteCount));
  return [
    buildPaymentCard({ artFileId: await writeFile(300) }),
    buildBankAccount(),
    buildLoyaltyCard(),
    buildLicence(),
    buildLogin({ totp: buildTotp() }),
    buildApiCredential(),
    buildIdentityDocument({
      imageFileIds: [await writeFile(400), await writeFile(500)],
    }),
    buildMedicalCard({ allergies: ['Penicillin'] }),
    buildDirectory('Home'),
    buildDirectory('Flat', 'Home'),
    buildVaultFile({
      directoryId: 'Flat',
      size: CHUNK_LENGTH,
      contentFileId: await writeFile(CHUNK_LENGTH),
      thumbnailFileId: await writeFile(200),
    }),
    buildNote({ title: 'Züge 🚆', pinned: true }),
  ];
}

/** The committed records by id, with a content hash for each fileId. */
export async function readContents(session: VaultSession) {
  const hashes = new Map<string, string>();
  for (const fileId of await session.files.listFileIds()) {
    const hash = await session.files
      .readBytes(fileId)
      .then(hashBytes, () => 'damaged');
    hashes.set(fileId, hash);
  }
  const { records } = await session.readRecords<VaultRecord>();
  return Object.fromEntries(
    records.map(record => [
      record.id,
      mapFileIds(record, fileId => hashes.get(fileId) ?? 'missing'),
    ]),
  );
}

export async function backUpVault(
  { store }: OpenVault,
  passphrase = PASSPHRASE,
) {
  const { path } = await store.dispatch(createBackup(passphrase));
  const bytes = readFileSync(path);
  rmSync(path);
  return bytes;
}

/** Returns the backup of a vault on another phone. */
export async function createBackupFile(records: VaultOptions['records']) {
  return backUpVault(await openVaultStore({ records }));
}

export async function openBackup(
  { services }: OpenVault,
  bytes: Uint8Array,
  passphrase = PASSPHRASE,
) {
  const path = `${services.rootDirectory}/${randomUUID()}`;
  writeFileSync(path, bytes);
  const header = await readHeader(services, path);
  const cipher = await unlockHeader(services.crypto, header, passphrase);
  return verifyBackup(services, { path, cipher });
}

export async function restoreVault(
  vault: OpenVault,
  bytes: Uint8Array,
  options?: BackupOptions,
) {
  const backup = await openBackup(vault, bytes);
  const plan = await vault.store.dispatch(planRestore(backup));
  await vault.store.dispatch(restoreBackup(backup, plan, options));
  return plan;
}

/** Locks, then unlocks the vault that has `passcode`. */
export async function reopenVault(
  vault: OpenVault,
  passcode: string,
): Promise<OpenVault> {
  const { access } = vault;
  await access.lock();
  const result = await access.manager.unlockWithPasscode(passcode);
  if (result.status === 'success') {
    await access.openVault(result.session);
  }
  const state = access.getState();
  if (state.status !== 'unlocked') {
    throw new Error(`the vault did not open: status is ${state.status}`);
  }
  return { ...vault, store: state.store, session: state.session };
}

export function listUnsavedBackups({ fileSystem }: OpenVault['services']) {
  const directory = getBackupDirectory(fileSystem);
  return existsSync(directory) ? readdirSync(directory) : [];
}

export function damageFile(services: OpenVault['services'], fileId: string) {
  const path = `${services.fileSystem.dataDirectory}/main/files/${fileId}`;
  writeFileSync(path, readFileSync(path).subarray(0, -1));
}

export function damageRecord(services: OpenVault['services'], id: string) {
  const database = new Sqlite(
    `${services.fileSystem.dataDirectory}/main/vault.sqlite`,
  );
  database
    .prepare('UPDATE records SET sealed = zeroblob(64) WHERE id = ?')
    .run(id);
  database.close();
}

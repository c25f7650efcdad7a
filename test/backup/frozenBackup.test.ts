import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBody } from '../../src/core/backup/readBackup';
import { mapFileIds } from '../../src/core/backup/recordFiles';
import type { VaultRecord } from '../../src/models/vaultRecord';
import { buildNote } from '../builders/buildNote';
import { createNodeCrypto } from '../fakes/createNodeCrypto';
import expected from '../fixtures/backup-v1/expected.json';
import { openVaultStore } from '../support/openVaultStore';
import {
  backUpVault,
  openBackup,
  readContents,
  restoreVault,
} from './backupHarness';

test('the frozen version-1 backup restores', async () => {
  const vault = await openVaultStore();
  vault.services.crypto.deriveArgon2id = createNodeCrypto({
    hasRealArgon2Cost: true,
  }).deriveArgon2id;
  const fileHashes: Record<string, string> = expected.fileHashes;

  await restoreVault(
    vault,
    readFileSync(join(__dirname, '../fixtures/backup-v1/backup.clasp')),
  );

  expect(Object.values(await readContents(vault.session))).toEqual(
    expected.records.map(record =>
      mapFileIds(
        { ...record, vaultId: 'main' } as VaultRecord,
        fileId => fileHashes[fileId]!,
      ),
    ),
  );
}, 30_000);

test('a new backup, like the frozen one, names no vault', async () => {
  const vault = await openVaultStore({ records: [buildNote()] });
  const backup = await openBackup(vault, await backUpVault(vault));
  const onRecord = jest.fn();

  await readBody(vault.services, backup, { onRecord }, { stage: 'verifying' });

  expect(Buffer.from(onRecord.mock.calls[0][0]).toString()).not.toMatch(
    /vaultId|main/,
  );
});

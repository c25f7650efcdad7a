import { readdirSync, truncateSync } from 'node:fs';

import { getBackupDirectory } from '../../src/core/backup/unsavedBackups';
import {
  CancelledError,
  DamagedFileError,
  StorageFullError,
} from '../../src/core/errors';
import type { VaultSession } from '../../src/core/vault/types';
import { createBackup } from '../../src/reducers/backupThunks';
import {
  buildIdentityDocument,
  buildVaultFile,
  JPEG_BYTES,
  PDF_BYTES,
} from '../builders/buildDocuments';
import { buildNote } from '../builders/buildNote';
import { openVaultStore } from '../support/openVaultStore';
import { MAIN_PASSCODE } from '../support/setUpVault';
import {
  buildEveryRecord,
  damageFile,
  listUnsavedBackups,
  openBackup,
  backUpVault,
  PASSPHRASE,
  reopenVault,
} from './backupHarness';

const STAGES = ['checking', 'writing', 'verifying'];

/** The damaged last file makes a backup go through every stage. */
async function openDamagedVault() {
  const vault = await openVaultStore({ records: buildEveryRecord });
  const [file] = Object.values(vault.store.getState().records.byType.file);
  damageFile(vault.services, file.thumbnailFileId);
  return vault;
}

test('an intact vault is read only once', async () => {
  const { store } = await openVaultStore({ records: buildEveryRecord });
  const stages = new Set();

  await store.dispatch(
    createBackup(PASSPHRASE, { onProgress: stage => stages.add(stage) }),
  );

  expect([...stages]).toEqual(['writing', 'verifying']);
});

test('a file with damaged content is reported, and the rest is backed up', async () => {
  const [note, file] = [buildNote(), buildVaultFile()];
  const { services, store } = await openVaultStore({
    async records({ files }: VaultSession) {
      file.contentFileId = await files.writeBytes(PDF_BYTES);
      return [note, file];
    },
  });
  damageFile(services, file.contentFileId);

  const backup = await store.dispatch(createBackup(PASSPHRASE));

  expect(backup).toMatchObject({
    records: [note],
    recordsWithDamagedFiles: [file],
  });
});

test('a document with a damaged picture is backed up with its other pictures', async () => {
  const document = buildIdentityDocument();
  const { services, store } = await openVaultStore({
    async records({ files }: VaultSession) {
      document.imageFileIds = [
        await files.writeBytes(JPEG_BYTES),
        await files.writeBytes(JPEG_BYTES),
      ];
      return [document];
    },
  });
  const [damagedId, intactId] = document.imageFileIds;
  damageFile(services, damagedId!);

  const backup = await store.dispatch(createBackup(PASSPHRASE));

  expect(backup).toMatchObject({
    records: [{ ...document, imageFileIds: [intactId] }],
    recordsWithDamagedFiles: [document],
  });
});

test('a record that breaks its schema is reported, and the rest is backed up', async () => {
  const note = buildNote();
  const { store } = await openVaultStore({
    records: [note, buildNote({ palette: 99 })],
  });

  const backup = await store.dispatch(createBackup(PASSPHRASE));

  expect(backup).toMatchObject({ records: [note], invalidRecordCount: 1 });
});

test('a file that does not read back is discarded', async () => {
  const { services, store } = await openVaultStore({ records: [buildNote()] });
  const directory = getBackupDirectory(services.fileSystem);
  const truncateBackup = () =>
    truncateSync(`${directory}/${readdirSync(directory)[0]}`, 200);

  await expect(
    store.dispatch(
      createBackup(PASSPHRASE, {
        onProgress: stage => stage === 'verifying' && truncateBackup(),
      }),
    ),
  ).rejects.toThrow(DamagedFileError);

  expect(listUnsavedBackups(services)).toEqual([]);
});

test('a disk that fills up leaves no temporary file', async () => {
  const { services, store } = await openVaultStore({
    records: buildEveryRecord,
  });

  await expect(
    store.dispatch(
      createBackup(PASSPHRASE, {
        onProgress: (stage, fraction) =>
          (services.faults.isDiskFull = stage === 'writing' && fraction > 0),
      }),
    ),
  ).rejects.toThrow(StorageFullError);

  expect(listUnsavedBackups(services)).toEqual([]);
});

test.each(STAGES)(
  'a cancellation while %s leaves no temporary file',
  async cancelledStage => {
    const { services, store } = await openDamagedVault();
    const controller = new AbortController();

    await expect(
      store.dispatch(
        createBackup(PASSPHRASE, {
          signal: controller.signal,
          onProgress: (stage, fraction) =>
            stage === cancelledStage && fraction > 0 && controller.abort(),
        }),
      ),
    ).rejects.toThrow(CancelledError);

    expect(listUnsavedBackups(services)).toEqual([]);
  },
);

test.each(STAGES)(
  'a lock while %s cancels and leaves no temporary file',
  async lockedStage => {
    const { services, store, access } = await openDamagedVault();
    let locking;

    await expect(
      store.dispatch(
        createBackup(PASSPHRASE, {
          onProgress: (stage, fraction) =>
            stage === lockedStage &&
            fraction > 0 &&
            (locking ??= access.lock()),
        }),
      ),
    ).rejects.toThrow(CancelledError);

    await locking;
    expect(listUnsavedBackups(services)).toEqual([]);
  },
);

test('a passcode is refused as the passphrase', async () => {
  const { store } = await openVaultStore();

  await expect(store.dispatch(createBackup('123456'))).rejects.toThrow(
    RangeError,
  );
});

test('a space after the passphrase is not needed to open the backup', async () => {
  const note = buildNote();
  const vault = await openVaultStore({ records: [note] });

  const bytes = await backUpVault(vault, `${PASSPHRASE} `);

  expect((await openBackup(vault, bytes, PASSPHRASE)).records).toEqual([note]);
});

test('an unlock removes a backup that was never saved', async () => {
  const vault = await openVaultStore();
  await vault.store.dispatch(createBackup(PASSPHRASE));

  await reopenVault(vault, MAIN_PASSCODE);

  expect(listUnsavedBackups(vault.services)).toEqual([]);
});

import { planMerge } from '../../src/core/backup/planMerge';
import { CancelledError, StorageFullError } from '../../src/core/errors';
import { RecordLimitError } from '../../src/core/records/errors';
import { getFileIds } from '../../src/models/fileReferences';
import { MAX_RECORD_COUNT } from '../../src/models/limits';
import { RECORD_TYPES } from '../../src/models/vaultRecord';
import { selectAllRecords } from '../../src/reducers/recordSelectors';
import { updateRecord } from '../../src/reducers/recordThunks';
import { buildMedicalCard } from '../builders/buildDocuments';
import { buildNote } from '../builders/buildNote';
import { openVaultStore } from '../support/openVaultStore';
import { DECOY_PASSCODE, MAIN_PASSCODE } from '../support/setUpVault';
import { NEW_PASSCODE } from '../vault/vaultHarness';
import {
  backUpVault,
  buildEveryRecord,
  createBackupFile,
  damageFile,
  damageRecord,
  LATER,
  readContents,
  reopenVault,
  restoreVault,
  type OpenVault,
} from './backupHarness';

const getRecords = ({ store }: OpenVault) => selectAllRecords(store.getState());

async function openFullVault() {
  const vault = await openVaultStore({ records: buildEveryRecord });
  const original = await readContents(vault.session);
  return { vault, original, bytes: await backUpVault(vault) };
}

test('a vault restored under another device secret and passcode equals the original', async () => {
  const { vault, original, bytes } = await openFullVault();
  const target = await openVaultStore();
  await target.access.manager.changePasscode(
    target.session,
    MAIN_PASSCODE,
    NEW_PASSCODE,
  );

  await restoreVault(target, bytes);

  const { session } = await reopenVault(target, NEW_PASSCODE);
  expect(new Set(getRecords(vault).map(({ type }) => type))).toEqual(
    new Set(RECORD_TYPES),
  );
  expect(target.services.keyStore.deviceSecret).not.toEqual(
    vault.services.keyStore.deviceSecret,
  );
  expect(await readContents(session)).toEqual(original);
});

test('restoring twice writes nothing more', async () => {
  const bytes = await createBackupFile(buildEveryRecord);
  const target = await openVaultStore();
  await restoreVault(target, bytes);
  target.services.faults.reset();

  await restoreVault(target, bytes);

  expect(target.services.faults.writeCount).toBe(0);
});

test('a merge keeps the items that only the vault has', async () => {
  const [own, saved] = [buildNote({ id: 'a' }), buildNote({ id: 'b' })];
  const target = await openVaultStore({ records: [own] });

  await restoreVault(target, await createBackupFile([saved]));

  expect(getRecords(target)).toEqual([own, saved]);
});

describe.each([
  ['note', buildNote()],
  ['medical card', buildMedicalCard()],
])('a merge keeps the newer %s', (_, older) => {
  const newer = { ...older, favourite: true, updatedAt: LATER };

  test.each([
    ['backup', older, newer],
    ['vault', newer, older],
  ])('when the %s has it', async (_, current, saved) => {
    const target = await openVaultStore({ records: [current] });

    await restoreVault(target, await createBackupFile([saved]));

    expect(getRecords(target)).toEqual([newer]);
  });
});

test('a replaced record leaves none of its old files', async () => {
  const { vault, bytes } = await openFullVault();
  const target = await openVaultStore();
  await restoreVault(target, bytes);
  for (const record of getRecords(vault)) {
    await vault.store.dispatch(updateRecord(record, { favourite: true }));
  }

  await restoreVault(target, await backUpVault(vault));

  expect(getRecords(target).every(record => record.favourite)).toBe(true);
  expect(new Set(await target.session.files.listFileIds())).toEqual(
    new Set(getRecords(target).flatMap(getFileIds)),
  );
});

test('records restored in the decoy belong to the decoy', async () => {
  const note = buildNote();
  const decoy = await reopenVault(
    await openVaultStore({ hasDecoy: true }),
    DECOY_PASSCODE,
  );

  await restoreVault(decoy, await createBackupFile([note]));

  expect(getRecords(decoy)).toEqual([{ ...note, vaultId: 'decoy' }]);
});

test('a backup restores over a damaged record', async () => {
  const { vault, original, bytes } = await openFullVault();
  damageRecord(vault.services, 'Home');
  const reopened = await reopenVault(vault, MAIN_PASSCODE);

  await restoreVault(reopened, bytes);

  expect(await readContents(reopened.session)).toEqual(original);
});

test('a backup repairs damaged files and pictures', async () => {
  const { vault, original, bytes } = await openFullVault();
  for (const fileId of await vault.session.files.listFileIds()) {
    damageFile(vault.services, fileId);
  }

  await restoreVault(vault, bytes);

  expect(await readContents(vault.session)).toEqual(original);
});

test('a repaired file keeps the name that it was given after the backup', async () => {
  const { vault, original, bytes } = await openFullVault();
  const file = getRecords(vault).find(record => record.type === 'file')!;
  await vault.store.dispatch(updateRecord(file, { name: 'Renamed.pdf' }));
  damageFile(vault.services, file.contentFileId);

  await restoreVault(vault, bytes);

  expect((await readContents(vault.session))[file.id]).toEqual({
    ...original[file.id],
    name: 'Renamed.pdf',
    updatedAt: expect.any(String),
  });
});

test('a merge beyond the record limit is refused before any write', async () => {
  const { session } = await openVaultStore();
  const records = Array(MAX_RECORD_COUNT).fill(buildNote());

  await expect(
    planMerge(
      { records, files: session.files },
      {
        records: [buildNote()],
        fileSizes: new Map(),
        incompleteRecordIds: new Set(),
      },
    ),
  ).rejects.toThrow(RecordLimitError);
});

test('a full disk leaves the vault as it was', async () => {
  const bytes = await createBackupFile(buildEveryRecord);
  const target = await openVaultStore();
  const { faults } = target.services;
  faults.reset();
  faults.onWrite = writeNumber => (faults.isDiskFull = writeNumber > 4);

  await expect(restoreVault(target, bytes)).rejects.toThrow(StorageFullError);

  expect(await readContents(target.session)).toEqual({});
  expect(await target.session.files.listFileIds()).toEqual([]);
});

test('a cancelled restore leaves the vault as it was', async () => {
  const bytes = await createBackupFile(buildEveryRecord);
  const target = await openVaultStore();
  const controller = new AbortController();

  await expect(
    restoreVault(target, bytes, {
      signal: controller.signal,
      onProgress: (_, fraction) => fraction > 0.5 && controller.abort(),
    }),
  ).rejects.toThrow(CancelledError);

  expect(await readContents(target.session)).toEqual({});
  expect(await target.session.files.listFileIds()).toEqual([]);
});

test('a crash at each write leaves the old vault or the whole new one', async () => {
  const { vault, bytes: olderBytes } = await openFullVault();
  for (const record of getRecords(vault)) {
    await vault.store.dispatch(updateRecord(record, { favourite: true }));
  }
  const [after, bytes] = [
    await readContents(vault.session),
    await backUpVault(vault),
  ];
  const outcomes = new Set();

  for (let writeNumber = 1, hasCrashed = true; hasCrashed; writeNumber++) {
    const target = await openVaultStore();
    await restoreVault(target, olderBytes);
    const before = await readContents(target.session);
    const { faults } = target.services;
    faults.crashAtWrite(writeNumber);
    await Promise.allSettled([restoreVault(target, bytes)]);
    hasCrashed = faults.hasFailed;
    faults.reset();

    const reopened = await reopenVault(target, MAIN_PASSCODE);
    const isRestored = getRecords(reopened).some(record => record.favourite);
    // The unlock deletes unreferenced files without being awaited.
    await new Promise(setImmediate);
    expect(await readContents(reopened.session)).toEqual(
      isRestored ? after : before,
    );
    expect(await reopened.session.files.listFileIds()).toHaveLength(
      getRecords(reopened).flatMap(getFileIds).length,
    );
    outcomes.add(
      `${hasCrashed ? 'crashed' : 'ended'} ${isRestored ? 'new' : 'old'}`,
    );
    await reopened.access.lock();
  }

  expect([...outcomes]).toEqual(['crashed old', 'crashed new', 'ended new']);
}, 60_000);

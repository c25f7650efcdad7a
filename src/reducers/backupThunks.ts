import { assertFreeSpace } from '../core/backup/assertFreeSpace';
import { deletePendingPassphrase } from '../core/backup/pendingPassphrase';
import {
  getPlannedRecords,
  planMerge,
  type MergePlan,
} from '../core/backup/planMerge';
import { readBody } from '../core/backup/readBackup';
import { mapFileIds, sumFileSizes } from '../core/backup/recordFiles';
import type { BackupOptions, VerifiedBackup } from '../core/backup/types';
import { writeBackup, type WrittenBackup } from '../core/backup/writeBackup';
import { detectStorageFull } from '../core/detectStorageFull';
import { throwIfAborted } from '../core/errors';
import type { ByteReader } from '../core/files/types';
import type { VaultSession } from '../core/vault/types';
import { getFileIds } from '../models/fileReferences';
import { selectAllRecords } from './recordSelectors';
import { commitRecords, deleteUnreferencedFiles } from './recordThunks';
import { updateSettings } from './settingsSlice';
import type { VaultThunk } from './store';

/** Makes a lock cancel the transfer too. Hermes has no AbortSignal.any. */
function bindToSession(options: BackupOptions, session: VaultSession) {
  const controller = new AbortController();
  for (const signal of [options.signal, session.signal]) {
    throwIfAborted(signal);
    signal?.addEventListener('abort', () => controller.abort());
  }
  return { ...options, signal: controller.signal };
}

export function createBackup(
  passphrase: string,
  options: BackupOptions = {},
): VaultThunk<Promise<WrittenBackup>> {
  return async (_, getState, { services, session }) =>
    writeBackup(
      services,
      { records: selectAllRecords(getState()), files: session.files },
      passphrase,
      bindToSession(options, session),
    );
}

/** Opens the system's save dialog, and notes the date if the file is saved. */
export function saveBackup({
  path,
  fileName,
  createdAt,
}: WrittenBackup): VaultThunk<Promise<'saved' | 'cancelled'>> {
  return async (dispatch, _, { services, session }) => {
    throwIfAborted(session.signal);
    const { fileSystem, pickers } = services;
    const result = await detectStorageFull(
      fileSystem,
      pickers.saveFile(path, fileName),
    );
    if (result === 'saved') {
      // The backup is safe by now, so none of these may report a failure.
      await Promise.allSettled([
        fileSystem.remove(path),
        deletePendingPassphrase(session),
        dispatch(updateSettings({ lastBackupAt: createdAt })),
      ]);
    }
    return result;
  };
}

export function planRestore(
  backup: VerifiedBackup,
  options: BackupOptions = {},
): VaultThunk<Promise<MergePlan>> {
  return async (_, getState, { session }) =>
    planMerge(
      { records: selectAllRecords(getState()), files: session.files },
      backup,
      bindToSession(options, session),
    );
}

/** Writes the files under new ids, then commits every record at once. */
export function restoreBackup(
  backup: VerifiedBackup,
  plan: MergePlan,
  options: BackupOptions = {},
): VaultThunk<Promise<void>> {
  return async (dispatch, _, { services, session }) => {
    const { signal, onProgress } = bindToSession(options, session);
    const records = getPlannedRecords(plan);
    const neededIds = new Set(
      records.flatMap(getFileIds).filter(id => backup.fileSizes.has(id)),
    );
    const newFileIds = new Map<string, string>();

    async function onFile(savedId: string, readContent: ByteReader) {
      if (neededIds.delete(savedId)) {
        const { fileId } = await session.files.writeFile(readContent);
        newFileIds.set(savedId, fileId);
      }
    }

    try {
      if (neededIds.size > 0) {
        const sizes = [...neededIds].map(id => backup.fileSizes.get(id) ?? 0);
        await assertFreeSpace(services.fileSystem, sumFileSizes(sizes));
        const bodyOptions = { stage: 'restoring', signal, onProgress } as const;
        await readBody(services, backup, { onFile }, bodyOptions);
      }
      throwIfAborted(signal);
      const putRecords = records
        .flatMap(
          record => mapFileIds(record, id => newFileIds.get(id) ?? id) ?? [],
        )
        .map(record => Object.freeze({ ...record, vaultId: session.vaultId }));
      await dispatch(commitRecords({ putRecords, isValidated: true }));
    } catch (error) {
      await dispatch(deleteUnreferencedFiles([...newFileIds.values()]));
      throw error;
    }
  };
}

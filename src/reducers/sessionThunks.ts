import { removeUnsavedBackups } from '../core/backup/unsavedBackups';
import type { VaultRecord } from '../models/vaultRecord';
import { loadDrafts, persistDrafts } from './draftsSlice';
import { loadExtensions } from './extensionsSlice';
import { loadImportFailures } from './importThunks';
import { recordsLoaded } from './recordsReducer';
import { deleteUnreferencedFiles } from './recordThunks';
import { loadSettings } from './settingsSlice';
import { syncSnapshotsAfterCommits } from './snapshotThunks';
import { vaultClosed, type VaultThunk } from './store';

export function loadVault(): VaultThunk<Promise<void>> {
  return async (dispatch, _, { services, session }) => {
    const [contents, fileIds] = await Promise.all([
      session.readRecords<VaultRecord>(),
      session.files.listFileIds(),
      dispatch(loadSettings()),
      dispatch(loadDrafts()),
      dispatch(loadExtensions()),
    ]);
    dispatch(recordsLoaded(contents));
    await dispatch(loadImportFailures());
    void removeUnsavedBackups(services.fileSystem);
    // A damaged record may reference any file, so every file is kept for it.
    if (contents.damagedRecordIds.length === 0) {
      void dispatch(deleteUnreferencedFiles(fileIds));
    }
  };
}

export function closeVault(): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { services, session }) => {
    if (Object.keys(getState().drafts).length > 0) {
      // Requested before close(), so the session still finishes this write.
      void dispatch(persistDrafts());
    }
    void Promise.allSettled([dispatch(syncSnapshotsAfterCommits())]);
    try {
      await session.close();
    } finally {
      dispatch(vaultClosed());
      await services.fileSystem.clearTemporaryFiles();
    }
  };
}

import { CancelledError } from '../core/errors';
import { encryptVaultFile } from '../core/import/encryptSource';
import { normalizeFileName } from '../core/import/fileNames';
import { getImportErrorMessage } from '../core/import/importErrors';
import { removeSource } from '../core/import/importSource';
import type { ImportSource } from '../core/import/types';
import { t } from '../i18n';
import { getFileIds } from '../models/fileReferences';
import {
  importEnded,
  importFailed,
  importProgressed,
  importsQueued,
  type ImportJob,
} from './importsSlice';
import { selectRecord } from './recordSelectors';
import { deleteUnreferencedFiles, saveRecord } from './recordThunks';
import type { VaultState, VaultThunk } from './store';

export function getJobName({ source }: ImportJob): string {
  return normalizeFileName(source.name) || t('imports.unnamed');
}

function throwIfCancelled(state: VaultState): void {
  if (state.imports.jobs[0]?.isCancelled) {
    throw new CancelledError('the running import job is cancelled');
  }
}

/** Writes the encrypted files, then commits the record that references them. */
function runJob({ source, directoryId }: ImportJob): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { services, session }) => {
    throwIfCancelled(getState());
    const fields = await encryptVaultFile(
      services,
      session.files,
      source,
      fraction => {
        throwIfCancelled(getState());
        dispatch(importProgressed(fraction));
      },
    );
    try {
      throwIfCancelled(getState());
      // A scan has no other copy, so a deleted target sends it to the root.
      const target = directoryId
        ? selectRecord(getState(), ['directory'], directoryId)
        : undefined;
      await dispatch(
        saveRecord('file', {
          ...fields,
          directoryId: target?.id ?? null,
          palette: 0,
        }),
      );
    } catch (error) {
      await dispatch(deleteUnreferencedFiles(getFileIds(fields)));
      throw error;
    }
  };
}

/**
 * Queues `sources`, whose plaintext copies it removes. The call that finds the
 * queue idle runs it until it is empty, and returns how many files it added.
 */
export function importFiles(
  sources: ImportSource[],
  directoryId: string | null,
): VaultThunk<Promise<number>> {
  return async (dispatch, getState, { services }) => {
    const getRunningJob = () => getState().imports.jobs[0];
    const isRunning = !!getRunningJob();
    dispatch(
      importsQueued(
        sources.map(source => ({ source, directoryId, isCancelled: false })),
      ),
    );
    if (isRunning) {
      return 0;
    }
    let addedCount = 0;
    for (let job = getRunningJob(); job; job = getRunningJob()) {
      try {
        await dispatch(runJob(job));
        addedCount += 1;
      } catch (error) {
        if (!(error instanceof CancelledError)) {
          const message = getImportErrorMessage(error);
          dispatch(importFailed({ name: getJobName(job), message }));
        }
      }
      await removeSource(services.fileSystem, job.source);
      dispatch(importEnded());
    }
    return addedCount;
  };
}

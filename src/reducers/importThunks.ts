import { CancelledError } from '../core/errors';
import { encryptVaultFile } from '../core/import/encryptSource';
import { normalizeFileName } from '../core/import/fileNames';
import { getImportErrorMessage } from '../core/import/importErrors';
import { removeSource } from '../core/import/importSource';
import type { ImportSource } from '../core/import/types';
import { createId } from '../core/records/createRecord';
import { t } from '../i18n';
import { getFileIds } from '../models/fileReferences';
import {
  importEnded,
  importFailuresDismissed,
  importProgressed,
  importsFailed,
  importsQueued,
  type ImportFailure,
  type ImportJob,
} from './importsSlice';
import { selectRecord } from './recordSelectors';
import { deleteUnreferencedFiles, saveRecord } from './recordThunks';
import type { VaultState, VaultThunk } from './store';

const IMPORTS_ENTRY_NAME = 'imports';

/** What the next unlock reports if a lock or a crash ends the queue. */
interface ImportsEntry {
  failures: ImportFailure[];
  queuedFiles: { recordId: string; name: string }[];
}

export function getJobName({ source }: ImportJob): string {
  return normalizeFileName(source.name) || t('imports.unnamed');
}

function throwIfCancelled(state: VaultState): void {
  if (state.imports.jobs[0]?.isCancelled) {
    throw new CancelledError('the running import job is cancelled');
  }
}

function persistImports(): VaultThunk<Promise<void>> {
  return async (_, getState, { session }) => {
    const { jobs, failures } = getState().imports;
    const entry: ImportsEntry = {
      failures,
      queuedFiles: jobs.map(job => ({
        recordId: job.recordId,
        name: getJobName(job),
      })),
    };
    const isEmpty = jobs.length + failures.length === 0;
    // The import itself reports a full disk, and a closed vault keeps its entry.
    await Promise.allSettled([
      session.writeEntry(IMPORTS_ENTRY_NAME, isEmpty ? null : entry),
    ]);
  };
}

/** Lists the files that the last session did not add. Needs the records. */
export function loadImportFailures(): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const entry = await session.readEntry<ImportsEntry>(IMPORTS_ENTRY_NAME);
    const { failures = [], queuedFiles = [] } = entry ?? {};
    const interrupted = queuedFiles
      .filter(({ recordId }) => !selectRecord(getState(), ['file'], recordId))
      .map(({ name }) => ({ name, message: t('imports.interrupted') }));
    dispatch(importsFailed([...failures, ...interrupted]));
    if (queuedFiles.length > 0) {
      await dispatch(persistImports());
    }
  };
}

export function dismissImportFailures(): VaultThunk<Promise<void>> {
  return dispatch => {
    dispatch(importFailuresDismissed());
    return dispatch(persistImports());
  };
}

/** Writes the encrypted files, then commits the record that references them. */
function runJob({
  recordId,
  source,
  directoryId,
}: ImportJob): VaultThunk<Promise<void>> {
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
        saveRecord(
          'file',
          {
            ...fields,
            directoryId: target?.id ?? null,
            palette: 0,
          },
          recordId,
        ),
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
        sources.map(source => ({
          recordId: createId(services.crypto),
          source,
          directoryId,
          isCancelled: false,
        })),
      ),
    );
    await dispatch(persistImports());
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
          dispatch(importsFailed([{ name: getJobName(job), message }]));
        }
      }
      await removeSource(services.fileSystem, job.source);
      dispatch(importEnded());
    }
    await dispatch(persistImports());
    return addedCount;
  };
}

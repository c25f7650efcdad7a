import { createTaskQueue, type TaskQueue } from '../core/createTaskQueue';
import {
  createId,
  createRecordBase,
  markUpdated,
} from '../core/records/createRecord';
import { RecordLimitError } from '../core/records/errors';
import type { TaskStorage, VaultSession } from '../core/vault/types';
import { getFileIds } from '../models/fileReferences';
import { MAX_RECORD_COUNT } from '../models/limits';
import type { CommonFields } from '../models/recordBase';
import {
  RECORD_TYPES,
  validateRecord,
  type RecordFields,
  type RecordType,
  type VaultRecord,
} from '../models/vaultRecord';
import {
  selectAllRecords,
  selectNextPalette,
  selectRecord,
} from './recordSelectors';
import { recordsCommitted } from './recordsReducer';
import type { VaultState, VaultThunk } from './store';

interface Change {
  putRecords?: VaultRecord[];
  deleteRecordIds?: string[];
  /** Set by a restore, which validates its records in batches that yield. */
  isValidated?: boolean;
}

const commitQueues = new WeakMap<VaultSession, TaskQueue>();

function getCommitQueue(session: VaultSession): TaskQueue {
  const enqueue = commitQueues.get(session) ?? createTaskQueue();
  commitQueues.set(session, enqueue);
  return enqueue;
}

function assertRecordLimit(state: VaultState, putRecords: VaultRecord[]) {
  const addedCount = putRecords.filter(
    ({ type, id }) => !selectRecord(state, [type], id),
  ).length;
  const recordCount = addedCount && selectAllRecords(state).length + addedCount;
  if (recordCount > MAX_RECORD_COUNT) {
    throw new RecordLimitError(
      `recordCount ${recordCount} exceeds ${MAX_RECORD_COUNT}`,
    );
  }
}

/**
 * The one path by which records change: validates, commits one transaction,
 * updates the store, then deletes the files that lost their last reference.
 * Commits run one at a time. A change that depends on stored records must be a
 * function, which receives the state that the earlier commits left.
 */
export function commitRecords(
  change: Change | ((state: VaultState) => Change),
): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    async function applyChange(storage: TaskStorage) {
      const state = getState();
      const {
        putRecords = [],
        deleteRecordIds = [],
        isValidated = false,
      } = typeof change === 'function' ? change(state) : change;
      assertRecordLimit(state, putRecords);
      if (!isValidated) {
        putRecords.forEach(validateRecord);
      }

      await storage.commit({ putRecords, deleteRecordIds });
      dispatch(recordsCommitted({ putRecords, deleteRecordIds }));

      const keptFileIds = new Set(putRecords.flatMap(getFileIds));
      return [...putRecords.map(({ id }) => id), ...deleteRecordIds]
        .flatMap(id => getFileIds(selectRecord(state, RECORD_TYPES, id) ?? {}))
        .filter(fileId => !keptFileIds.has(fileId));
    }

    // A lock waits for every commit that was requested before it.
    const releasedFileIds = await session.runBeforeClose(storage =>
      getCommitQueue(session)(() => applyChange(storage)),
    );
    await dispatch(deleteUnreferencedFiles(releasedFileIds));
  };
}

/** Resolves once every commit requested so far has ended. */
export function waitForCommits(): VaultThunk<Promise<void>> {
  return (_dispatch, _getState, { session }) =>
    getCommitQueue(session)(async () => undefined);
}

/** Creates a record, or replaces the given fields of `recordId`. */
export function saveRecord<T extends RecordType>(
  type: T,
  fields: RecordFields<T> & Partial<CommonFields>,
  recordId?: string,
): VaultThunk<Promise<void>> {
  return (dispatch, _, { services, session }) =>
    dispatch(
      commitRecords(state => {
        const id = recordId ?? createId(services.crypto);
        const timeMs = services.clock.getTimeMs();
        const previous = selectRecord<RecordType>(state, [type], id);
        const base = previous
          ? markUpdated(previous, timeMs)
          : createRecordBase({
              id,
              vaultId: session.vaultId,
              timeMs,
              palette: fields.palette ?? selectNextPalette(state, [type]),
            });
        return { putRecords: [{ ...base, ...fields, type } as VaultRecord] };
      }),
    );
}

/** Changes some fields of the stored version of `record`, if it still exists. */
export function updateRecord<R extends VaultRecord>(
  { type, id }: R,
  changes: Partial<R>,
): VaultThunk<Promise<void>> {
  return (dispatch, _, { services }) =>
    dispatch(
      commitRecords(state => {
        const current = selectRecord<RecordType>(state, [type], id);
        const timeMs = services.clock.getTimeMs();
        return {
          putRecords: current
            ? [{ ...markUpdated(current, timeMs), ...changes }]
            : [],
        };
      }),
    );
}

/** Deletes those of `fileIds` that no record or draft references. */
export function deleteUnreferencedFiles(
  fileIds: readonly string[],
): VaultThunk<Promise<void>> {
  return async (_, getState, { session }) => {
    if (fileIds.length === 0 || session.signal.aborted) {
      return;
    }
    const state = getState();
    const draftValues = Object.values(state.drafts).map(draft => draft.values);
    const referencedIds = new Set(
      [...selectAllRecords(state), ...draftValues].flatMap(getFileIds),
    );
    try {
      await session.files.deleteFiles(
        fileIds.filter(fileId => !referencedIds.has(fileId)),
      );
    } catch {
      // The files stay encrypted and unreferenced; the next unlock retries.
    }
  };
}

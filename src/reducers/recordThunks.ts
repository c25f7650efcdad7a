import { createId, createRecordBase } from '../core/records/createRecord';
import { RecordLimitError } from '../core/records/errors';
import { getFileIds } from '../models/fileReferences';
import { MAX_RECORD_COUNT } from '../models/limits';
import type { CommonFields } from '../models/recordBase';
import {
  RECORD_TYPES,
  validateRecord,
  type RecordFields,
  type RecordOfType,
  type RecordType,
  type VaultRecord,
} from '../models/vaultRecord';
import {
  selectAllRecords,
  selectNextPalette,
  selectRecord,
} from './recordSelectors';
import { recordsCommitted } from './recordsSlice';
import type { VaultThunk } from './store';

/**
 * The one path by which records change: validates, commits one transaction,
 * updates the store, then deletes the files that lost their last reference.
 */
export function commitRecords({
  putRecords = [],
  deleteRecordIds = [],
  isValidated = false,
}: {
  putRecords?: VaultRecord[];
  deleteRecordIds?: string[];
  /** Set by a restore, which validates its records in batches that yield. */
  isValidated?: boolean;
}): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const state = getState();
    const findRecord = (id: string) => selectRecord(state, RECORD_TYPES, id);

    const addedCount = putRecords.filter(({ id }) => !findRecord(id)).length;
    if (addedCount > 0) {
      const recordCount = selectAllRecords(state).length + addedCount;
      if (recordCount > MAX_RECORD_COUNT) {
        throw new RecordLimitError(
          `recordCount ${recordCount} exceeds ${MAX_RECORD_COUNT}`,
        );
      }
    }
    if (!isValidated) {
      putRecords.forEach(validateRecord);
    }

    await session.commit({ putRecords, deleteRecordIds });
    if (session.signal.aborted) {
      return;
    }
    dispatch(recordsCommitted({ putRecords, deleteRecordIds }));

    const keptFileIds = new Set(putRecords.flatMap(getFileIds));
    const releasedFileIds = [
      ...putRecords.map(({ id }) => id),
      ...deleteRecordIds,
    ]
      .flatMap(id => getFileIds(findRecord(id) ?? {}))
      .filter(fileId => !keptFileIds.has(fileId));
    await dispatch(deleteUnreferencedFiles(releasedFileIds));
  };
}

/** Creates a record, or replaces the given fields of `recordId`. */
export function saveRecord<T extends RecordType>(
  type: T,
  fields: RecordFields<T> & Partial<CommonFields>,
  recordId?: string,
): VaultThunk<Promise<RecordOfType<T>>> {
  return async (dispatch, getState, { services, session }) => {
    const id = recordId ?? createId(services.crypto);
    const timeMs = services.clock.getTimeMs();
    const previous: VaultRecord | undefined = selectRecord<RecordType>(
      getState(),
      [type],
      id,
    );
    const base =
      previous ??
      createRecordBase({
        id,
        vaultId: session.vaultId,
        timeMs,
        palette: fields.palette ?? selectNextPalette(getState(), [type]),
      });
    const updatedAt = new Date(timeMs).toISOString();
    const record = { ...base, ...fields, type, updatedAt } as VaultRecord;
    await dispatch(commitRecords({ putRecords: [record] }));
    return record as RecordOfType<T>;
  };
}

/** Changes some fields of the stored version of `record`. */
export function updateRecord<R extends VaultRecord>(
  record: R,
  changes: Partial<R>,
): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const current = selectRecord<RecordType>(
      getState(),
      [record.type],
      record.id,
    );
    if (!current) {
      throw new Error(`record ${record.id} does not exist`);
    }
    const updatedAt = new Date(services.clock.getTimeMs()).toISOString();
    await dispatch(
      commitRecords({ putRecords: [{ ...current, ...changes, updatedAt }] }),
    );
  };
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

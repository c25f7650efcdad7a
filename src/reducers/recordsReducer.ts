import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { findInsertionIndex } from '../core/records/findInsertionIndex';
import {
  RECORD_TYPES,
  type RecordType,
  type VaultRecord,
} from '../models/vaultRecord';

interface RecordsState {
  /**
   * Split by type, so that a save recomputes only its own tab's selectors. Each
   * array is sorted by id: copying an array is far quicker than copying a map.
   */
  byType: Record<RecordType, VaultRecord[]>;
  damagedRecordIds: string[];
}

interface Commit {
  putRecords: VaultRecord[];
  deleteRecordIds: string[];
}

export const recordsLoaded = createAction<{
  records: VaultRecord[];
  damagedRecordIds: string[];
}>('records/loaded');
export const recordsCommitted = createAction<Commit>('records/committed');

const getId = (record: VaultRecord) => record.id;

export function findRecord(
  records: VaultRecord[],
  id: string,
): VaultRecord | undefined {
  const record = records[findInsertionIndex(records, id, getId)];
  return record?.id === id ? record : undefined;
}

function createState(
  records: VaultRecord[],
  damagedRecordIds: string[],
): RecordsState {
  const entries = RECORD_TYPES.map(type => [
    type,
    records
      .filter(record => record.type === type)
      .sort((left, right) => (left.id < right.id ? -1 : 1)),
  ]);
  return {
    byType: Object.fromEntries(entries) as RecordsState['byType'],
    damagedRecordIds,
  };
}

/** Returns `records` itself when the commit changes none of them. */
function applyCommit(
  records: VaultRecord[],
  type: RecordType,
  { putRecords, deleteRecordIds }: Commit,
): VaultRecord[] {
  const puts = putRecords.filter(record => record.type === type);
  const deletedIds = new Set(
    deleteRecordIds.filter(id => findRecord(records, id)),
  );
  if (puts.length === 0 && deletedIds.size === 0) {
    return records;
  }
  const updated =
    deletedIds.size > 0
      ? records.filter(({ id }) => !deletedIds.has(id))
      : records.slice();
  for (const record of puts) {
    const index = findInsertionIndex(updated, record.id, getId);
    updated.splice(index, updated[index]?.id === record.id ? 1 : 0, record);
  }
  return updated;
}

/** A plain reducer, because Immer would draft and freeze every record. */
export function recordsReducer(
  state = createState([], []),
  action: UnknownAction,
): RecordsState {
  if (recordsLoaded.match(action)) {
    return createState(action.payload.records, action.payload.damagedRecordIds);
  }
  if (!recordsCommitted.match(action)) {
    return state;
  }
  const commit = action.payload;
  const byType = { ...state.byType };
  for (const type of RECORD_TYPES) {
    byType[type] = applyCommit(byType[type], type, commit);
  }
  const changedIds = new Set([
    ...commit.deleteRecordIds,
    ...commit.putRecords.map(getId),
  ]);
  const damagedRecordIds = state.damagedRecordIds.some(id => changedIds.has(id))
    ? state.damagedRecordIds.filter(id => !changedIds.has(id))
    : state.damagedRecordIds;
  return { byType, damagedRecordIds };
}

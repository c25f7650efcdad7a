import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  RECORD_TYPES,
  type RecordType,
  type VaultRecord,
} from '../models/vaultRecord';

interface RecordsState {
  /** Split by type, so that a save recomputes only its own tab's selectors. */
  byType: Record<RecordType, Record<string, VaultRecord>>;
  damagedRecordIds: string[];
}

function createEmptyState(): RecordsState {
  const entries = RECORD_TYPES.map(type => [type, {}]);
  return {
    byType: Object.fromEntries(entries) as RecordsState['byType'],
    damagedRecordIds: [],
  };
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: createEmptyState,
  reducers: {
    recordsLoaded(
      _,
      action: PayloadAction<{
        records: VaultRecord[];
        damagedRecordIds: string[];
      }>,
    ) {
      const { byType } = createEmptyState();
      for (const record of action.payload.records) {
        // Immer does not walk into a frozen object, which keeps unlock quick.
        byType[record.type][record.id] = Object.freeze(record);
      }
      return { byType, damagedRecordIds: action.payload.damagedRecordIds };
    },

    recordsCommitted(
      state,
      action: PayloadAction<{
        putRecords: VaultRecord[];
        deleteRecordIds: string[];
      }>,
    ) {
      const { putRecords, deleteRecordIds } = action.payload;
      for (const recordId of deleteRecordIds) {
        for (const type of RECORD_TYPES) {
          if (recordId in state.byType[type]) {
            delete state.byType[type][recordId];
          }
        }
      }
      for (const record of putRecords) {
        state.byType[record.type][record.id] = record;
      }
      const changedIds = new Set([
        ...deleteRecordIds,
        ...putRecords.map(record => record.id),
      ]);
      if (state.damagedRecordIds.some(id => changedIds.has(id))) {
        state.damagedRecordIds = state.damagedRecordIds.filter(
          id => !changedIds.has(id),
        );
      }
    },
  },
});

export const { recordsLoaded, recordsCommitted } = recordsSlice.actions;

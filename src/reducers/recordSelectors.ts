import { createSelector } from '@reduxjs/toolkit';

import {
  RECORD_TYPES,
  type RecordOfType,
  type RecordType,
  type VaultRecord,
} from '../models/vaultRecord';
import { PALETTES } from '../styles/palettes';
import { findRecord } from './recordsReducer';
import type { VaultState } from './store';

/** Returns a memoised, unsorted selector of the records that have `types`. */
export function createRecordsSelector<T extends RecordType>(
  types: readonly T[],
): (state: VaultState) => RecordOfType<T>[] {
  return createSelector(
    types.map(type => (state: VaultState) => state.records.byType[type]),
    (...recordLists) =>
      ([] as VaultRecord[]).concat(...recordLists) as RecordOfType<T>[],
  );
}

export const selectAllRecords: (state: VaultState) => VaultRecord[] =
  createRecordsSelector(RECORD_TYPES);

/** Returns undefined unless `recordId` exists and has one of `types`. */
export function selectRecord<T extends RecordType>(
  state: VaultState,
  types: readonly T[],
  recordId: string,
): RecordOfType<T> | undefined {
  for (const type of types) {
    const record = findRecord(state.records.byType[type], recordId);
    if (record) {
      return record as RecordOfType<T>;
    }
  }
  return undefined;
}

/** The palette after that of the newest record that has one of `types`. */
export function selectNextPalette(
  state: VaultState,
  types: readonly RecordType[],
): number {
  let newest: VaultRecord | undefined;
  for (const type of types) {
    for (const record of state.records.byType[type]) {
      if (!newest || record.createdAt >= newest.createdAt) {
        newest = record;
      }
    }
  }
  return newest ? (newest.palette + 1) % PALETTES.length : 0;
}

import { createSelector } from '@reduxjs/toolkit';

import {
  RECORD_TYPES,
  type RecordOfType,
  type RecordType,
  type VaultRecord,
} from '../models/vaultRecord';
import { PALETTES } from '../styles/palettes';
import type { VaultState } from './store';

/** Returns a memoised, unsorted selector of the records that have `types`. */
export function createRecordsSelector<T extends RecordType>(
  types: readonly T[],
): (state: VaultState) => RecordOfType<T>[] {
  return createSelector(
    types.map(type => (state: VaultState) => state.records.byType[type]),
    (...recordMaps) =>
      recordMaps.flatMap(records =>
        Object.values(records),
      ) as RecordOfType<T>[],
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
  const { byType } = state.records;
  // An id from a deep link is untrusted and could name a prototype member.
  const type = types.find(type => Object.hasOwn(byType[type], recordId));
  return type && (byType[type][recordId] as RecordOfType<T>);
}

/** The palette after that of the newest record that has one of `types`. */
export function selectNextPalette(
  state: VaultState,
  types: readonly RecordType[],
): number {
  let newest: VaultRecord | undefined;
  for (const type of types) {
    for (const record of Object.values(state.records.byType[type])) {
      if (!newest || record.createdAt >= newest.createdAt) {
        newest = record;
      }
    }
  }
  return newest ? (newest.palette + 1) % PALETTES.length : 0;
}

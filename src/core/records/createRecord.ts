import { v4 as createUuid } from 'uuid';

import type { CryptoProvider } from '../../device/crypto';
import type { CommonFields, RecordBase } from '../../models/recordBase';
import type { VaultId } from '../../models/vaultId';

export function createId(crypto: CryptoProvider): string {
  return createUuid({ random: crypto.getRandomBytes(16) });
}

export function createCommonFields(palette: number): CommonFields {
  return { favourite: false, pinned: false, palette, customFields: [] };
}

export function createRecordBase(options: {
  id: string;
  vaultId: VaultId;
  timeMs: number;
  palette: number;
}): RecordBase {
  const timestamp = new Date(options.timeMs).toISOString();
  return {
    id: options.id,
    vaultId: options.vaultId,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...createCommonFields(options.palette),
  };
}

/**
 * A restore keeps the version with the later `updatedAt`, so it must advance
 * even after the phone's date was set back.
 */
export function markUpdated<T extends RecordBase>(
  record: T,
  timeMs: number,
): T {
  const updatedMs = Math.max(timeMs, Date.parse(record.updatedAt) + 1);
  return { ...record, updatedAt: new Date(updatedMs).toISOString() };
}

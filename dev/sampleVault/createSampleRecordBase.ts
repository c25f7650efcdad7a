import { createRecordBase } from '../../src/core/records/createRecord';
import type { RecordBase } from '../../src/models/recordBase';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A main-vault record that was last edited `ageDays` ago. */
export function createSampleRecordBase(
  id: string,
  palette: number,
  ageDays = 0,
): RecordBase {
  const timeMs = Date.now() - ageDays * DAY_MS;
  return createRecordBase({ id, vaultId: 'main', timeMs, palette });
}

import { randomUUID } from 'node:crypto';

import { createRecordBase } from '../../src/core/records/createRecord';

export function buildRecordBase() {
  return createRecordBase({
    id: randomUUID(),
    vaultId: 'main',
    timeMs: Date.UTC(2026, 5, 1),
    palette: 0,
  });
}

import type { VaultSession } from '../../src/core/vault/types';
import type { VaultRecord } from '../../src/models/vaultRecord';

/** Returns the records to commit. It may write their files to `session`. */
export type SampleRecordFactory = (
  session: VaultSession,
) => Promise<VaultRecord[]>;

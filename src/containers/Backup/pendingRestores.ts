import type { VerifiedBackup } from '../../core/backup/types';
import type { VaultSession } from '../../core/vault/types';

/**
 * Carries a backup from set-up into the session that set-up opens. It holds a
 * key and plaintext records, so it can't be a route param.
 */
export const pendingRestores = new WeakMap<VaultSession, VerifiedBackup>();

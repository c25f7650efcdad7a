import type { RandomSource } from '../passwords/getRandomIndex';
import type { VaultSession } from '../vault/types';
import { generatePassphrase } from './passphrase';

const ENTRY_NAME = 'backupPassphrase';

export interface PendingPassphrase {
  passphrase: string;
  /** Whether an earlier, unfinished backup has already shown it. */
  isResumed: boolean;
}

/**
 * The vault can lock while the owner stores the passphrase in another app. It
 * is therefore kept in the vault, encrypted, until a backup is saved.
 */
export async function loadPendingPassphrase(
  source: RandomSource,
  session: VaultSession,
): Promise<PendingPassphrase> {
  const stored = await session.readEntry<string>(ENTRY_NAME);
  if (stored) {
    return { passphrase: stored, isResumed: true };
  }
  const passphrase = generatePassphrase(source);
  await session.writeEntry(ENTRY_NAME, passphrase);
  return { passphrase, isResumed: false };
}

export function deletePendingPassphrase(session: VaultSession): Promise<void> {
  return session.writeEntry(ENTRY_NAME, null);
}

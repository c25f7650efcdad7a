import type { VaultId } from '../../models/vaultId';
import { encodeUtf8 } from '../bytes';

/** docs/vault-format.md describes this version. */
export const FORMAT_VERSION = 1;

type Purpose = 'dataKey' | 'keyCheck' | 'record' | 'entry' | 'file';

/** Binds a ciphertext to the one location where it is valid. */
export function getAssociatedData(
  vaultId: VaultId,
  purpose: Purpose,
  id = '',
): Uint8Array {
  return encodeUtf8(`clasp/${FORMAT_VERSION}/${vaultId}/${purpose}/${id}`);
}

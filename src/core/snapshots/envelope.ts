import type { CryptoProvider } from '../../device/crypto';
import type { SnapshotKind } from '../../device/extensions';
import { decodeUtf8, encodeUtf8 } from '../bytes';

/** docs/extensions.md describes this version. */
const SNAPSHOT_VERSION = 1;

function getAssociatedData(kind: SnapshotKind): Uint8Array {
  return encodeUtf8(`clasp/snapshot/${SNAPSHOT_VERSION}/${kind}`);
}

export function encodeSnapshot(snapshot: object): Uint8Array {
  return encodeUtf8(JSON.stringify(snapshot));
}

export function sealSnapshot(
  crypto: CryptoProvider,
  kind: SnapshotKind,
  key: Uint8Array,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  return crypto.encrypt(key, plaintext, getAssociatedData(kind));
}

/** Returns null when `sealed` fails authentication. */
export async function openSnapshot<T>(
  crypto: CryptoProvider,
  kind: SnapshotKind,
  key: Uint8Array,
  sealed: Uint8Array,
): Promise<T | null> {
  const plaintext = await crypto.decrypt(key, sealed, getAssociatedData(kind));
  return plaintext && (JSON.parse(decodeUtf8(plaintext)) as T);
}

/** A keyed hash that changes with `plaintext` and with the format version. */
export function hashSnapshot(
  crypto: CryptoProvider,
  kind: SnapshotKind,
  key: Uint8Array,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  return crypto.deriveHkdf(plaintext, key, getAssociatedData(kind));
}

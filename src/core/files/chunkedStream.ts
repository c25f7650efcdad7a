import {
  NONCE_LENGTH,
  TAG_LENGTH,
  type CryptoProvider,
} from '../../device/crypto';
import { concatBytes } from '../bytes';
import { DamagedFileError, throwIfAborted } from '../errors';
import type { ByteReader, TransferOptions } from './types';

// Every chunk but the last holds exactly CHUNK_LENGTH bytes. The last is
// shorter, and empty when the stream's length is a multiple of CHUNK_LENGTH.
//
// Each chunk awaits native file I/O, which is what yields to the event loop:
// React Native's setImmediate is a microtask, and Android pauses timers in the
// background.
export const CHUNK_LENGTH = 1024 * 1024;
export const SEALED_CHUNK_LENGTH = NONCE_LENGTH + CHUNK_LENGTH + TAG_LENGTH;

export interface StreamCipher {
  crypto: CryptoProvider;
  key: Uint8Array;
  /** Unique to one stream, so that no chunk can move to another. */
  associatedDataPrefix: Uint8Array;
}

type ByteWriter = (bytes: Uint8Array) => Promise<void>;

function getChunkAssociatedData(
  prefix: Uint8Array,
  chunkIndex: number,
  isLast: boolean,
): Uint8Array {
  const suffix = new DataView(new ArrayBuffer(5));
  suffix.setUint32(0, chunkIndex);
  suffix.setUint8(4, isLast ? 1 : 0);
  return concatBytes([prefix, new Uint8Array(suffix.buffer)]);
}

/** Returns the number of plaintext bytes, which `onProgress` counts too. */
export async function encryptStream(
  { crypto, key, associatedDataPrefix }: StreamCipher,
  readPlaintext: ByteReader,
  writeSealed: ByteWriter,
  { signal, onProgress }: TransferOptions = {},
): Promise<number> {
  let byteCount = 0;
  for (let chunkIndex = 0, isLast = false; !isLast; chunkIndex++) {
    const chunk = await readPlaintext(CHUNK_LENGTH);
    throwIfAborted(signal);
    if (chunk.length > CHUNK_LENGTH) {
      throw new RangeError(
        `readPlaintext returned ${chunk.length} bytes, over ${CHUNK_LENGTH}`,
      );
    }
    isLast = chunk.length < CHUNK_LENGTH;
    await writeSealed(
      await crypto.encrypt(
        key,
        chunk,
        getChunkAssociatedData(associatedDataPrefix, chunkIndex, isLast),
      ),
    );
    byteCount += chunk.length;
    onProgress?.(byteCount);
  }
  return byteCount;
}

/**
 * Writes each chunk once it is authenticated. The stream is known to be whole
 * only when this resolves; it rejects with DamagedFileError otherwise.
 */
export async function decryptStream(
  { crypto, key, associatedDataPrefix }: StreamCipher,
  readSealed: ByteReader,
  writePlaintext: ByteWriter,
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  let byteCount = 0;
  for (let chunkIndex = 0, isLast = false; !isLast; chunkIndex++) {
    const sealed = await readSealed(SEALED_CHUNK_LENGTH);
    isLast = sealed.length < SEALED_CHUNK_LENGTH;
    const chunk = await crypto.decrypt(
      key,
      sealed,
      getChunkAssociatedData(associatedDataPrefix, chunkIndex, isLast),
    );
    throwIfAborted(signal);
    if (!chunk) {
      throw new DamagedFileError(
        `chunkIndex ${chunkIndex} failed authentication`,
      );
    }
    if (chunk.length > 0) {
      await writePlaintext(chunk);
    }
    byteCount += chunk.length;
    onProgress?.(byteCount);
  }
}

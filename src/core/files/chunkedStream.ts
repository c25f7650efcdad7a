import {
  NONCE_LENGTH,
  TAG_LENGTH,
  type CryptoProvider,
} from '../../device/crypto';
import { concatBytes } from '../bytes';
import { DamagedFileError, throwIfAborted } from '../errors';
import type { ByteReader, ByteWriter, TransferOptions } from './types';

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

/** Returns the length of the plaintext, provided that the stream is intact. */
export function getPlaintextLength(sealedLength: number): number {
  const chunkCount = Math.floor(sealedLength / SEALED_CHUNK_LENGTH) + 1;
  return Math.max(0, sealedLength - chunkCount * (NONCE_LENGTH + TAG_LENGTH));
}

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

/** Returns the function that seals one stream's chunks, in order. */
export function createChunkEncryptor(cipher: StreamCipher) {
  const { crypto, key, associatedDataPrefix } = cipher;
  let nextChunkIndex = 0;
  return (chunk: Uint8Array): Promise<Uint8Array> => {
    const isLast = chunk.length < CHUNK_LENGTH;
    return crypto.encrypt(
      key,
      chunk,
      getChunkAssociatedData(associatedDataPrefix, nextChunkIndex++, isLast),
    );
  };
}

/** Reverses `createChunkEncryptor`. It rejects with DamagedFileError. */
export function createChunkDecryptor(cipher: StreamCipher) {
  const { crypto, key, associatedDataPrefix } = cipher;
  let nextChunkIndex = 0;
  return async (sealed: Uint8Array): Promise<Uint8Array> => {
    const chunkIndex = nextChunkIndex++;
    const isLast = sealed.length < SEALED_CHUNK_LENGTH;
    const chunk = await crypto.decrypt(
      key,
      sealed,
      getChunkAssociatedData(associatedDataPrefix, chunkIndex, isLast),
    );
    if (!chunk) {
      throw new DamagedFileError(
        `chunkIndex ${chunkIndex} failed authentication`,
      );
    }
    return chunk;
  };
}

/** Returns the number of plaintext bytes, which `onProgress` counts too. */
export async function encryptStream(
  cipher: StreamCipher,
  readPlaintext: ByteReader,
  writeSealed: ByteWriter,
  { signal, onProgress }: TransferOptions = {},
): Promise<number> {
  const encryptChunk = createChunkEncryptor(cipher);
  let byteCount = 0;
  for (let isLast = false; !isLast;) {
    const chunk = await readPlaintext(CHUNK_LENGTH);
    throwIfAborted(signal);
    if (chunk.length > CHUNK_LENGTH) {
      throw new RangeError(
        `readPlaintext returned ${chunk.length} bytes, over ${CHUNK_LENGTH}`,
      );
    }
    isLast = chunk.length < CHUNK_LENGTH;
    await writeSealed(await encryptChunk(chunk));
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
  cipher: StreamCipher,
  readSealed: ByteReader,
  writePlaintext: ByteWriter,
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  const decryptChunk = createChunkDecryptor(cipher);
  let byteCount = 0;
  for (let isLast = false; !isLast;) {
    const chunk = await decryptChunk(await readSealed(SEALED_CHUNK_LENGTH));
    throwIfAborted(signal);
    isLast = chunk.length < CHUNK_LENGTH;
    if (chunk.length > 0) {
      await writePlaintext(chunk);
    }
    byteCount += chunk.length;
    onProgress?.(byteCount);
  }
}

import { concatBytes } from '../bytes';
import {
  CHUNK_LENGTH,
  createChunkDecryptor,
  createChunkEncryptor,
  SEALED_CHUNK_LENGTH,
  type StreamCipher,
} from './chunkedStream';
import type { ByteReader, ByteWriter } from './types';

interface StreamWriter {
  write: ByteWriter;
  /** Seals the last chunk, without which the stream fails authentication. */
  end(): Promise<void>;
}

/** Produces the format of `encryptStream` from writes of any length. */
export function createEncryptingWriter(
  cipher: StreamCipher,
  writeSealed: ByteWriter,
): StreamWriter {
  const encryptChunk = createChunkEncryptor(cipher);
  const buffer = new Uint8Array(CHUNK_LENGTH);
  let bufferedCount = 0;

  async function flushBuffer() {
    await writeSealed(await encryptChunk(buffer.subarray(0, bufferedCount)));
    bufferedCount = 0;
  }

  async function write(bytes: Uint8Array) {
    for (let offset = 0; offset < bytes.length;) {
      const freeCount = CHUNK_LENGTH - bufferedCount;
      const part = bytes.subarray(offset, offset + freeCount);
      buffer.set(part, bufferedCount);
      bufferedCount += part.length;
      offset += part.length;
      if (bufferedCount === CHUNK_LENGTH) {
        await flushBuffer();
      }
    }
  }

  return { write, end: flushBuffer };
}

/**
 * Serves reads of any length from authenticated chunks. The stream is known to
 * be whole once a read returns fewer bytes than it asked for.
 */
export function createDecryptingReader(
  cipher: StreamCipher,
  readSealed: ByteReader,
): ByteReader {
  const decryptChunk = createChunkDecryptor(cipher);
  let unread: Uint8Array = new Uint8Array(0);
  let isLast = false;

  return async byteCount => {
    const parts: Uint8Array[] = [];
    let missingCount = byteCount;
    while (missingCount > 0 && (unread.length > 0 || !isLast)) {
      if (unread.length === 0) {
        unread = await decryptChunk(await readSealed(SEALED_CHUNK_LENGTH));
        isLast = unread.length < CHUNK_LENGTH;
      }
      const part = unread.subarray(0, missingCount);
      parts.push(part);
      unread = unread.subarray(part.length);
      missingCount -= part.length;
    }
    return concatBytes(parts);
  };
}

import { randomBytes } from 'node:crypto';

import { createNodeCrypto } from '../../../test/fakes/createNodeCrypto';
import {
  createDecryptingReader,
  createEncryptingWriter,
} from './bufferedStreams';
import { createMemoryReader } from './byteReaders';
import { CHUNK_LENGTH } from './chunkedStream';

const cipher = {
  crypto: createNodeCrypto(),
  key: randomBytes(32),
  associatedDataPrefix: Uint8Array.of(1),
};

test.each([0, 1, CHUNK_LENGTH - 1, CHUNK_LENGTH, 2 * CHUNK_LENGTH + 1])(
  '%i bytes survive unaligned writes and reads',
  async byteCount => {
    const content = randomBytes(byteCount);
    const sealedChunks: Uint8Array[] = [];
    const writer = createEncryptingWriter(cipher, async sealed => {
      sealedChunks.push(sealed);
    });
    await writer.write(content.subarray(0, 7));
    await writer.write(content.subarray(7));
    await writer.end();

    const readBytes = createDecryptingReader(
      cipher,
      createMemoryReader(Buffer.concat(sealedChunks)),
    );
    const parts = [await readBytes(3), await readBytes(byteCount + 1)];

    expect(Buffer.concat(parts).equals(content)).toBe(true);
  },
);

import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import {
  CancelledError,
  DamagedFileError,
  StorageFullError,
} from '../../src/core/errors';
import { createMemoryReader } from '../../src/core/files/byteReaders';
import {
  CHUNK_LENGTH,
  SEALED_CHUNK_LENGTH,
} from '../../src/core/files/chunkedStream';
import { VaultHarness } from './vaultHarness';

/** Three chunks, which take seven appends and a sync to write. */
const CONTENT = randomBytes(2 * CHUNK_LENGTH + 100);

let device, session, files;
beforeEach(async () => {
  device = new VaultHarness();
  session = await device.setUp();
  files = session.files;
});

const getSha256 = bytes => createHash('sha256').update(bytes).digest('hex');
const getFilePath = fileId => device.getPath(`main/files/${fileId}`);

test.each([0, 1, CHUNK_LENGTH - 1, CHUNK_LENGTH, CHUNK_LENGTH + 1])(
  '%d bytes round-trip',
  async byteCount => {
    const content = CONTENT.subarray(0, byteCount);
    const fileId = await files.writeBytes(content);
    expect(getSha256(await files.readBytes(fileId))).toBe(getSha256(content));
  },
);

test('100 MB round-trip with the same SHA-256', async () => {
  const writtenHash = createHash('sha256');
  const readHash = createHash('sha256');
  let remainingByteCount = 100_000_000;
  const { fileId, byteCount } = await files.writeFile(async requestedCount => {
    const chunk = randomBytes(Math.min(requestedCount, remainingByteCount));
    remainingByteCount -= chunk.length;
    writtenHash.update(chunk);
    return chunk;
  });
  await files.readFile(fileId, async chunk => {
    readHash.update(chunk);
  });
  expect(byteCount).toBe(100_000_000);
  expect(readHash.digest('hex')).toBe(writtenHash.digest('hex'));
});

test('progress is reported after each chunk', async () => {
  const onProgress = jest.fn();
  await files.writeFile(createMemoryReader(CONTENT), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([
    CHUNK_LENGTH,
    2 * CHUNK_LENGTH,
    CONTENT.length,
  ]);
});

test('the event loop runs between chunks', async () => {
  const { files } = await new VaultHarness({ hasRealIoCost: true }).setUp();
  const events = [];
  await files.writeFile(createMemoryReader(CONTENT), {
    onProgress() {
      events.push('chunk');
      setImmediate(() => events.push('task'));
    },
  });
  expect(events.slice(0, 5)).toEqual([
    'chunk',
    'task',
    'chunk',
    'task',
    'chunk',
  ]);
});

test('deleting a file leaves the others', async () => {
  const keptId = await files.writeBytes(Uint8Array.of(1));
  await files.deleteFiles([await files.writeBytes(Uint8Array.of(2))]);
  expect(await files.listFileIds()).toEqual([keptId]);
});

test('a fileId is never followed as a path', async () => {
  const expectedPaths = Object.keys(device.readFiles());
  await files.deleteFiles(['../vault.sqlite', '']);
  expect(Object.keys(device.readFiles())).toEqual(expectedPaths);
  await expect(files.readBytes('../vault.sqlite')).rejects.toThrow(
    'not a UUID',
  );
});

describe('a stored file is rejected', () => {
  function readChunks(fileId) {
    const stored = readFileSync(getFilePath(fileId));
    return [0, 1, 2].map(index =>
      stored.subarray(
        index * SEALED_CHUNK_LENGTH,
        (index + 1) * SEALED_CHUNK_LENGTH,
      ),
    );
  }

  test.each([
    ['without any chunk', () => []],
    ['without its last chunk', chunks => chunks.slice(0, 2)],
    ['without a middle chunk', chunks => [chunks[0], chunks[2]]],
    ['cut inside a chunk', chunks => [chunks[0], chunks[1].subarray(0, 500)]],
    ['with reordered chunks', chunks => [chunks[1], chunks[0], chunks[2]]],
    ['with a repeated chunk', chunks => [chunks[0], chunks[0], chunks[2]]],
    ['with an appended byte', chunks => [...chunks, Buffer.of(0)]],
    [
      "with another file's chunk",
      (chunks, other) => [chunks[0], other[1], chunks[2]],
    ],
    ["with another file's content", (_chunks, other) => other],
  ])('%s', async (_name, damage) => {
    const fileId = await files.writeBytes(CONTENT);
    const otherChunks = readChunks(await files.writeBytes(CONTENT));
    writeFileSync(
      getFilePath(fileId),
      Buffer.concat(damage(readChunks(fileId), otherChunks)),
    );
    await expect(files.readBytes(fileId)).rejects.toThrow(DamagedFileError);
  });

  test('when it is missing', async () => {
    const fileId = await files.writeBytes(Uint8Array.of(1));
    rmSync(getFilePath(fileId));
    await expect(files.readBytes(fileId)).rejects.toThrow(DamagedFileError);
  });
});

describe.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'at write %d of a file',
  writeNumber => {
    function runAtWrite(action) {
      const { faults } = device.services;
      faults.reset();
      faults.onWrite = current => current === writeNumber && action();
    }

    async function expectNoFile(write, expectedError) {
      await expect(write).rejects.toThrow(expectedError);
      expect(device.readFiles('main/files')).toEqual({});
    }

    test('a lock leaves no file', async () => {
      runAtWrite(() => session.close());
      await expectNoFile(files.writeBytes(CONTENT), CancelledError);
    });

    test('a cancellation leaves no file', async () => {
      const controller = new AbortController();
      runAtWrite(() => controller.abort());
      await expectNoFile(
        files.writeFile(createMemoryReader(CONTENT), {
          signal: controller.signal,
        }),
        CancelledError,
      );
    });

    test('a failure on a full disk leaves no file', async () => {
      runAtWrite(() => (device.services.faults.isDiskFull = true));
      device.services.faults.failWrite(writeNumber);
      await expectNoFile(files.writeBytes(CONTENT), StorageFullError);
    });

    test('a crash leaves only what the orphan clean-up removes', async () => {
      device.services.faults.crashAtWrite(writeNumber);
      await expect(files.writeBytes(CONTENT)).rejects.toThrow('injected');
      device.restart();
      const reopened = (await device.unlock()).files;
      await reopened.deleteFiles(await reopened.listFileIds());
      expect(device.readFiles('main/files')).toEqual({});
    });
  },
);

test('a lock stops a read before its next chunk', async () => {
  const fileId = await files.writeBytes(CONTENT);
  const onChunk = jest.fn(async () => {
    void session.close();
  });
  await expect(files.readFile(fileId, onChunk)).rejects.toThrow(CancelledError);
  expect(onChunk).toHaveBeenCalledTimes(1);
});

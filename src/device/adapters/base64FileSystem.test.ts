import base64 from 'base64-js';

import { createFakeStorageServices } from '../../../test/fakes/createFakeStorageServices';
import { createFileSystem } from './base64FileSystem';

async function createFile(...bytes) {
  const { fileSystem, rootDirectory } = createFakeStorageServices();
  const path = `${fileSystem.temporaryDirectory}/file`;
  await fileSystem.appendBytes(path, Uint8Array.from(bytes));
  return { fileSystem, rootDirectory, path };
}

test.each([
  ['inside the file', 1, 2, [2, 3]],
  ['across the end', 2, 9, [3, 4]],
  ['at the end', 4, 9, []],
  ['of length 0', 0, 0, []],
])('reads a range %s', async (_name, offset, byteCount, expected) => {
  const { fileSystem, path } = await createFile(1, 2, 3, 4);
  expect(await fileSystem.readBytes(path, offset, byteCount)).toEqual(
    Uint8Array.from(expected),
  );
});

test('rejects an append that reports success without writing', async () => {
  const library = {
    exists: async () => true,
    stat: async () => ({ size: 5 }),
    appendFile: async () => {},
  };
  const fileSystem = createFileSystem({ library, base64 });
  await expect(fileSystem.appendBytes('/a', Uint8Array.of(1))).rejects.toThrow(
    'size 5, expected 6',
  );
});

test("clears temporary files and the pickers' copies", async () => {
  const { fileSystem, rootDirectory, path } = await createFile(1);
  const cacheDirectory = `${rootDirectory}/cache`;
  await fileSystem.createDirectory(cacheDirectory);
  await fileSystem.appendBytes(`${cacheDirectory}/copy`, Uint8Array.of(1));
  await fileSystem.clearTemporaryFiles();
  expect(await fileSystem.getFileSize(path)).toBeNull();
  expect(await fileSystem.listDirectory(cacheDirectory)).toEqual([]);
});

test('escapes a path in its file URI', async () => {
  const { fileSystem } = createFakeStorageServices();
  expect(await fileSystem.getFileUri('/Application Support/a#1')).toBe(
    'file:///Application%20Support/a%231',
  );
});

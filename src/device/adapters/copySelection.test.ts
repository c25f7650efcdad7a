import { readFileSync, writeFileSync } from 'node:fs';

import { createNodeFileSystem } from '../../../test/fakes/createNodeFileSystem';
import { createTemporaryDirectory } from '../../../test/fakes/createTemporaryDirectory';
import { WriteFaults } from '../../../test/fakes/WriteFaults';
import { copySelection } from './copySelection';

let fileSystem;

beforeEach(() => {
  fileSystem = createNodeFileSystem(
    createTemporaryDirectory(),
    new WriteFaults(),
    false,
  );
});

function buildFile(overrides = {}) {
  return {
    name: 'lease.pdf',
    size: 5,
    copyTo: jest.fn(async path => writeFileSync(path, 'lease')),
    ...overrides,
  };
}

function buildInterruptedFile(message) {
  return buildFile({
    async copyTo(path) {
      writeFileSync(path, 'le');
      throw new Error(message);
    },
  });
}

test('a file over maxByteCount is refused without being copied', async () => {
  const file = buildFile({ size: 6 });
  const [picked] = await copySelection(fileSystem, [file], 5);
  expect(picked.failure).toBe('tooLarge');
  expect(file.copyTo).not.toHaveBeenCalled();
});

test.each([5, null])('a file of reported size %s is copied', async size => {
  const [picked] = await copySelection(fileSystem, [buildFile({ size })], 5);
  expect(readFileSync(picked.path, 'utf8')).toBe('lease');
});

test('a failed copy keeps the other files of the selection', async () => {
  const selection = [buildFile(), buildInterruptedFile('EIO'), buildFile()];
  const picked = await copySelection(fileSystem, selection);
  expect(picked.map(file => file.failure)).toEqual([
    undefined,
    'unreadable',
    undefined,
  ]);
  expect(
    await fileSystem.listDirectory(fileSystem.temporaryDirectory),
  ).toHaveLength(2);
});

test('a copy that runs out of space reports storageFull', async () => {
  const file = buildInterruptedFile('write failed: ENOSPC');
  const [picked] = await copySelection(fileSystem, [file]);
  expect(picked.failure).toBe('storageFull');
});

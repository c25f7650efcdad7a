import fc from 'fast-check';

import {
  buildDirectory,
  buildVaultFile,
} from '../../../test/builders/buildDocuments';
import {
  buildDirectoryTree,
  canMoveItem,
  formatItemPath,
  getAncestors,
  getContents,
  getDescendants,
} from './directoryTree';

const getNames = items => items.map(item => item.name);

test('lists pinned files first, then by name with numbers in order', () => {
  const files = ['scan 10', 'Scan 2', 'Élan', 'Zoo'].map(name =>
    buildVaultFile({ name, pinned: name === 'Zoo' }),
  );
  const { files: sorted } = getContents(buildDirectoryTree([], files), null);
  expect(getNames(sorted)).toEqual(['Zoo', 'Élan', 'Scan 2', 'scan 10']);
});

test('formats the path of a file', () => {
  const file = buildVaultFile({ directoryId: 'B' });
  const tree = buildDirectoryTree(
    [buildDirectory('A'), buildDirectory('B', 'A')],
    [file],
  );
  expect(formatItemPath(tree, file)).toBe('Files › A › B');
});

test('puts items whose parent is missing at the root', () => {
  const directory = buildDirectory('A', 'missing');
  const file = buildVaultFile({ directoryId: 'missing' });
  expect(getContents(buildDirectoryTree([directory], [file]), null)).toEqual({
    directories: [directory],
    files: [file],
  });
});

test('puts only the directories of a cycle at the root', () => {
  const tree = buildDirectoryTree(
    [
      buildDirectory('C', 'A'),
      buildDirectory('A', 'B'),
      buildDirectory('B', 'A'),
    ],
    [],
  );
  expect(getNames(getContents(tree, null).directories)).toEqual(['A', 'B']);
});

test('reaches each directory once, whatever its stored parent', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(12)), { maxLength: 10 }), parents => {
      const directories = parents.map((parent, index) =>
        buildDirectory(`${index}`, parent === null ? null : `${parent}`),
      );
      const reached = getDescendants(buildDirectoryTree(directories, []), null);
      expect(getNames(reached.directories).sort()).toEqual(
        getNames(directories),
      );
    }),
    { seed: 5 },
  );
});

test('handles 20,000 levels without recursion', () => {
  const directories = Array.from({ length: 20_000 }, (_, index) =>
    buildDirectory(`${index}`, index === 0 ? null : `${index - 1}`),
  );
  const tree = buildDirectoryTree(directories, []);
  expect(getAncestors(tree, directories.at(-1))).toHaveLength(19_999);
  expect(getDescendants(tree, '0').directories).toHaveLength(19_999);
});

test.each([
  ['itself', 'A', false],
  ['a descendant', 'C', false],
  ['a missing directory', 'missing', false],
  ['another directory', 'D', true],
  ['the root', null, true],
])('decides whether a directory can move into %s', (_, targetId, expected) => {
  const tree = buildDirectoryTree(
    [
      buildDirectory('A'),
      buildDirectory('B', 'A'),
      buildDirectory('C', 'B'),
      buildDirectory('D'),
    ],
    [],
  );
  expect(canMoveItem(tree, 'A', targetId)).toBe(expected);
});

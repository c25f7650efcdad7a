import { t } from '../../i18n';
import type {
  DirectoryItem,
  VaultDirectory,
  VaultFile,
} from '../../models/files';
import { createRecordSorter } from '../records/sortRecords';
import { foldText } from '../text/foldText';

const SORTED_DIGIT_COUNT = 20;

export interface DirectoryContents {
  directories: readonly VaultDirectory[];
  files: readonly VaultFile[];
}

/**
 * The stored parent ids as a tree. A merged backup can leave an item with a
 * missing parent, or directories in a cycle; the tree has those at the root.
 */
export interface DirectoryTree {
  directoriesById: ReadonlyMap<string, VaultDirectory>;
  cyclicIds: ReadonlySet<string>;
  /** Sorted. The key of the root is null. */
  contentsById: ReadonlyMap<string | null, DirectoryContents>;
}

const NO_CONTENTS: DirectoryContents = { directories: [], files: [] };

// Numbers are padded, so that "Scan 2" sorts before "Scan 10".
const getSortKey = ({ name }: DirectoryItem) =>
  foldText(name).replace(/\d+/g, digits =>
    digits.padStart(SORTED_DIGIT_COUNT, '0'),
  );
const sortDirectories = createRecordSorter<VaultDirectory>(getSortKey);
const sortFiles = createRecordSorter<VaultFile>(getSortKey);

function findCyclicIds(directoriesById: DirectoryTree['directoriesById']) {
  const visitedIds = new Set<string>();
  const cyclicIds = new Set<string>();
  for (const startId of directoriesById.keys()) {
    const pathIds: string[] = [];
    let id: string | null = startId;
    while (id !== null && !visitedIds.has(id)) {
      visitedIds.add(id);
      pathIds.push(id);
      id = directoriesById.get(id)?.parentId ?? null;
    }
    if (id !== null && pathIds.includes(id)) {
      pathIds.slice(pathIds.indexOf(id)).forEach(id => cyclicIds.add(id));
    }
  }
  return cyclicIds;
}

/** Returns the directory in which the tree has `item`; null is the root. */
export function getParent(
  tree: DirectoryTree,
  item: DirectoryItem,
): VaultDirectory | null {
  const parentId = item.type === 'file' ? item.directoryId : item.parentId;
  return parentId === null || tree.cyclicIds.has(item.id)
    ? null
    : (tree.directoriesById.get(parentId) ?? null);
}

export function buildDirectoryTree(
  directories: readonly VaultDirectory[],
  files: readonly VaultFile[],
): DirectoryTree {
  const directoriesById = new Map(directories.map(item => [item.id, item]));
  const contentsById = new Map<
    string | null,
    { directories: VaultDirectory[]; files: VaultFile[] }
  >();
  const cyclicIds = findCyclicIds(directoriesById);
  const tree = { directoriesById, cyclicIds, contentsById };

  function getSiblings(item: DirectoryItem) {
    const parentId = getParent(tree, item)?.id ?? null;
    const siblings = contentsById.get(parentId) ?? {
      directories: [],
      files: [],
    };
    contentsById.set(parentId, siblings);
    return siblings;
  }

  for (const directory of sortDirectories(directories)) {
    getSiblings(directory).directories.push(directory);
  }
  for (const file of sortFiles(files)) {
    getSiblings(file).files.push(file);
  }
  return tree;
}

export function getContents(
  tree: DirectoryTree,
  directoryId: string | null,
): DirectoryContents {
  return tree.contentsById.get(directoryId) ?? NO_CONTENTS;
}

export function countItems({ directories, files }: DirectoryContents): number {
  return directories.length + files.length;
}

/** Returns the directories above `item`, outermost first. */
export function getAncestors(
  tree: DirectoryTree,
  item: DirectoryItem,
): VaultDirectory[] {
  const ancestors: VaultDirectory[] = [];
  let parent = getParent(tree, item);
  while (parent) {
    ancestors.push(parent);
    parent = getParent(tree, parent);
  }
  return ancestors.reverse();
}

/** Returns where users find `item`, as in "Files › Home › Insurance". */
export function formatItemPath(
  tree: DirectoryTree,
  item: DirectoryItem,
): string {
  const names = getAncestors(tree, item).map(({ name }) => name);
  return [t('files.root'), ...names].join(' › ');
}

/** Returns everything inside `directoryId`, at any depth. */
export function getDescendants(
  tree: DirectoryTree,
  directoryId: string | null,
): DirectoryContents {
  const levels = [getContents(tree, directoryId)];
  // The loop also visits the entries that it appends.
  for (const { directories } of levels) {
    directories.forEach(({ id }) => levels.push(getContents(tree, id)));
  }
  return {
    directories: levels.flatMap(level => level.directories),
    files: levels.flatMap(level => level.files),
  };
}

export function getFavourites(tree: DirectoryTree): DirectoryContents {
  const { directories, files } = getDescendants(tree, null);
  return {
    directories: sortDirectories(directories.filter(item => item.favourite)),
    files: sortFiles(files.filter(item => item.favourite)),
  };
}

/** A directory cannot move into itself or a descendant. */
export function canMoveItem(
  tree: DirectoryTree,
  itemId: string,
  targetId: string | null,
): boolean {
  if (targetId === null) {
    return true;
  }
  const target = tree.directoriesById.get(targetId);
  return (
    !!target &&
    [target, ...getAncestors(tree, target)].every(({ id }) => id !== itemId)
  );
}

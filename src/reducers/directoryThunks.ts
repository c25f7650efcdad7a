import { canMoveItem, getDescendants } from '../core/directories/directoryTree';
import type { DirectoryItem } from '../models/files';
import { selectDirectoryTree } from './directorySelectors';
import { selectRecord } from './recordSelectors';
import { commitRecords } from './recordThunks';
import type { VaultThunk } from './store';

/** Deletes a file, or a directory and all inside it, in one transaction. */
export function deleteItem(itemId: string): VaultThunk<Promise<void>> {
  return (dispatch, getState) => {
    const tree = selectDirectoryTree(getState());
    const { directories, files } = getDescendants(tree, itemId);
    const descendantIds = [...directories, ...files].map(({ id }) => id);
    return dispatch(
      commitRecords({ deleteRecordIds: [itemId, ...descendantIds] }),
    );
  };
}

export function moveItem(
  itemId: string,
  targetId: string | null,
): VaultThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const tree = selectDirectoryTree(getState());
    const item = selectRecord(getState(), ['directory', 'file'], itemId);
    if (!item || !canMoveItem(tree, itemId, targetId)) {
      throw new Error(`itemId ${itemId} cannot move to targetId ${targetId}`);
    }
    const updatedAt = new Date(services.clock.getTimeMs()).toISOString();
    const movedItem: DirectoryItem =
      item.type === 'file'
        ? { ...item, directoryId: targetId, updatedAt }
        : { ...item, parentId: targetId, updatedAt };
    // Moving one directory of a cycle would also move the others, so they are
    // stored where the tree shows them.
    const detachedDirectories = [...tree.directoriesById.values()]
      .filter(({ id }) => id !== itemId && tree.cyclicIds.has(id))
      .map(directory => ({ ...directory, parentId: null, updatedAt }));
    await dispatch(
      commitRecords({ putRecords: [movedItem, ...detachedDirectories] }),
    );
  };
}

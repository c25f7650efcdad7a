import { canMoveItem, getDescendants } from '../core/directories/directoryTree';
import { markUpdated } from '../core/records/createRecord';
import type { DirectoryItem } from '../models/files';
import { selectDirectoryTree } from './directorySelectors';
import { selectRecord } from './recordSelectors';
import { commitRecords } from './recordThunks';
import type { VaultThunk } from './store';

/** Deletes a file, or a directory and all inside it, in one transaction. */
export function deleteItem(itemId: string): VaultThunk<Promise<void>> {
  return commitRecords(state => {
    const tree = selectDirectoryTree(state);
    const { directories, files } = getDescendants(tree, itemId);
    const descendantIds = [...directories, ...files].map(({ id }) => id);
    return { deleteRecordIds: [itemId, ...descendantIds] };
  });
}

export function moveItem(
  itemId: string,
  targetId: string | null,
): VaultThunk<Promise<void>> {
  return (dispatch, _, { services }) =>
    dispatch(
      commitRecords(state => {
        const tree = selectDirectoryTree(state);
        const item = selectRecord(state, ['directory', 'file'], itemId);
        if (!item || !canMoveItem(tree, itemId, targetId)) {
          throw new Error(
            `itemId ${itemId} cannot move to targetId ${targetId}`,
          );
        }
        const movedItem: DirectoryItem =
          item.type === 'file'
            ? { ...item, directoryId: targetId }
            : { ...item, parentId: targetId };
        // Moving one directory of a cycle would also move the others, so they
        // are stored where the tree shows them.
        const detachedDirectories = [...tree.directoriesById.values()]
          .filter(({ id }) => id !== itemId && tree.cyclicIds.has(id))
          .map(directory => ({ ...directory, parentId: null }));
        const timeMs = services.clock.getTimeMs();
        return {
          putRecords: [movedItem, ...detachedDirectories].map(record =>
            markUpdated(record, timeMs),
          ),
        };
      }),
    );
}

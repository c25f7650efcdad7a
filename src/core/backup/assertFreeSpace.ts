import type { FileSystem } from '../../device/fileSystem';
import { StorageFullError } from '../errors';

/** Refuses at once a transfer that would fill the disk part-way through. */
export async function assertFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<void> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount <= byteCount) {
    throw new StorageFullError(
      `byteCount ${byteCount} does not fit in freeByteCount ${freeByteCount}`,
    );
  }
}

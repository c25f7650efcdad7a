import type { FileSystem } from '../device/fileSystem';
import { StorageFullError } from './errors';

const STORAGE_FULL_MESSAGE = /disk is full|ENOSPC|no space left/i;
/** Two file chunks: below this, a failed write is put down to lack of space. */
const MINIMUM_FREE_BYTE_COUNT = 2 * 1024 * 1024;

export async function isStorageFull(
  fileSystem: FileSystem,
  error: unknown,
): Promise<boolean> {
  if (STORAGE_FULL_MESSAGE.test(String(error))) {
    return true;
  }
  // iOS reports a full disk as a missing file, or as no error at all.
  const freeByteCount = await fileSystem
    .getFreeByteCount()
    .catch(() => Infinity);
  return freeByteCount < MINIMUM_FREE_BYTE_COUNT;
}

/** Awaits `write`, and rejects with StorageFullError if it lacked space. */
export async function detectStorageFull<T>(
  fileSystem: FileSystem,
  write: Promise<T>,
): Promise<T> {
  try {
    return await write;
  } catch (error) {
    throw (await isStorageFull(fileSystem, error))
      ? new StorageFullError(`write failed for lack of space: ${String(error)}`)
      : error;
  }
}

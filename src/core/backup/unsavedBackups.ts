import type { FileSystem } from '../../device/fileSystem';

/**
 * Holds a backup until it is saved. A lock empties the temporary directory,
 * and can come while the system's save dialog still needs the file.
 */
export function getBackupDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/backup`;
}

/** Removes a backup that a crash left behind. The next unlock retries. */
export async function removeUnsavedBackups(
  fileSystem: FileSystem,
): Promise<void> {
  await Promise.allSettled([fileSystem.remove(getBackupDirectory(fileSystem))]);
}

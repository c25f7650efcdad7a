import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '../fileSystem';
import type { PickedFile, PickFailure } from '../pickers';

interface SelectedFile {
  name: string | null;
  /** As the provider reported it, which can be null or wrong. */
  size: number | null;
  copyTo(path: string): Promise<void>;
}

async function copyFile(
  fileSystem: FileSystem,
  file: SelectedFile,
  path: string,
  maxByteCount: number,
): Promise<PickFailure | undefined> {
  const size = file.size ?? 0;
  if (size > maxByteCount) {
    return 'tooLarge';
  }
  try {
    await fileSystem.createDirectory(fileSystem.temporaryDirectory);
    await file.copyTo(path);
    return undefined;
  } catch (error) {
    await fileSystem.remove(path);
    const lacksSpace =
      /ENOSPC/.test(String(error)) ||
      size >= (await fileSystem.getFreeByteCount());
    return lacksSpace ? 'storageFull' : 'unreadable';
  }
}

/** Copies each file to `temporaryDirectory`. One failure spares the others. */
export async function copySelection(
  fileSystem: FileSystem,
  selection: SelectedFile[],
  maxByteCount = Infinity,
): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  for (const file of selection) {
    const path = `${fileSystem.temporaryDirectory}/${createUuid()}`;
    const failure = await copyFile(fileSystem, file, path, maxByteCount);
    pickedFiles.push({ path, name: file.name, failure });
  }
  return pickedFiles;
}

import { moveFile } from '@dr.pogodin/react-native-fs';

import { copySelection } from '../adapters/copySelection';
import type { PickedFile } from '../pickers';
import { toFilePath } from './filePaths';
import { fileSystem } from './fileSystem';

interface PickerCopy {
  uri: string;
  name: string | null;
  size: number | null;
}

/** Moves the copies that an iOS picker made, and removes those it refuses. */
export async function movePickerCopies(
  copies: PickerCopy[],
  maxByteCount?: number,
): Promise<PickedFile[]> {
  const selection = copies.map(({ uri, name, size }) => ({
    name,
    size,
    copyTo: (path: string) =>
      moveFile(toFilePath(uri), path, {
        NSFileProtectionKey: 'NSFileProtectionComplete',
      }),
  }));
  try {
    return await copySelection(fileSystem, selection, maxByteCount);
  } finally {
    await Promise.allSettled(
      copies.map(({ uri }) => fileSystem.remove(toFilePath(uri))),
    );
  }
}

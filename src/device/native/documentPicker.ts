import { copyFile, moveFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { PickedFile, Pickers } from '../pickers';
import { getErrorCode } from './errorCode';
import { toFilePath, toPathComponent } from './filePaths';
import { fileSystem } from './fileSystem';

/** Resolves to null when the user cancels, which the library rejects. */
async function catchCancellation<T>(dialog: Promise<T>): Promise<T | null> {
  try {
    return await dialog;
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

function createTemporaryPath(): string {
  return `${fileSystem.temporaryDirectory}/${createUuid()}`;
}

/**
 * iOS hands over a copy, and Android a content URI. The library's own
 * `keepLocalCopy` is not used because it fails on an empty file on Android.
 */
async function importDocument({
  uri,
  name,
}: DocumentPickerResponse): Promise<PickedFile> {
  const path = createTemporaryPath();
  await fileSystem.createDirectory(fileSystem.temporaryDirectory);
  if (Platform.OS === 'ios') {
    await moveFile(toFilePath(uri), path, {
      NSFileProtectionKey: 'NSFileProtectionComplete',
    });
  } else {
    await copyFile(uri, path);
  }
  return { path, name };
}

export const pickFiles: Pickers['pickFiles'] = async ({ allowsMultiple }) => {
  const documents = await catchCancellation(
    pick({ mode: 'import', allowMultiSelection: allowsMultiple }),
  );
  const files: PickedFile[] = [];
  try {
    for (const document of documents ?? []) {
      files.push(await importDocument(document));
    }
    return files;
  } catch (error) {
    // The caller never learns the paths of the copies made so far.
    await fileSystem.clearTemporaryFiles();
    throw error;
  }
};

const showSaveDialog: Pickers['saveFile'] = async (path, fileName) => {
  const results = await catchCancellation(
    saveDocuments({
      sourceUris: [await fileSystem.getFileUri(path)],
      fileName,
      // Android appends an extension to `fileName` for any other type.
      mimeType: 'application/octet-stream',
      copy: true,
    }),
  );
  if (results?.[0].error) {
    throw new Error(`saveDocuments failed: ${results[0].error}`);
  }
  return results ? 'saved' : 'cancelled';
};

export const saveFile: Pickers['saveFile'] = async (path, fileName) => {
  if (Platform.OS !== 'ios') {
    return showSaveDialog(path, fileName);
  }
  // iOS ignores `fileName` and proposes the name of the source file.
  const directory = createTemporaryPath();
  const namedPath = `${directory}/${toPathComponent(fileName)}`;
  try {
    await fileSystem.createDirectory(directory);
    await copyFile(path, namedPath);
    return await showSaveDialog(namedPath, fileName);
  } finally {
    await fileSystem.remove(directory);
  }
};

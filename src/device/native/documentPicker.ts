import { copyFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { copySelection } from '../adapters/copySelection';
import type { PickedFile, Pickers, PickOptions } from '../pickers';
import { getErrorCode } from './errorCode';
import { fileSystem } from './fileSystem';
import { movePickerCopies } from './iosPickerCopies';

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

export async function pickDocuments(
  type: 'allFiles' | 'images',
  { allowsMultiple, maxByteCount }: PickOptions,
): Promise<PickedFile[]> {
  const documents = await catchCancellation(
    pick({
      mode: 'import',
      type: types[type],
      allowMultiSelection: allowsMultiple,
    }),
  );
  if (documents === null) {
    return [];
  }
  if (Platform.OS === 'ios') {
    return movePickerCopies(documents, maxByteCount);
  }
  // Android hands over content URIs. The library's own `keepLocalCopy` fails on
  // an empty file.
  const selection = documents.map(({ uri, name, size }) => ({
    name,
    size,
    copyTo: (path: string) => copyFile(uri, path),
  }));
  return copySelection(fileSystem, selection, maxByteCount);
}

export const saveFile: Pickers['saveFile'] = async (path, fileName) => {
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

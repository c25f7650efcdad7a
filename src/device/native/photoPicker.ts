import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';

import type { PickedFile, Pickers } from '../pickers';
import { toFilePath } from './filePaths';

const NO_SELECTION_LIMIT = 0;

function toPickedFile({ uri = '', fileName }: Asset): PickedFile {
  // On iOS the library's name is a random one that always ends in .jpg for HEIC.
  const name = Platform.OS === 'ios' ? null : (fileName ?? null);
  return { path: toFilePath(uri), name };
}

export const pickPhotos: Pickers['pickPhotos'] = async ({ allowsMultiple }) => {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: allowsMultiple ? NO_SELECTION_LIMIT : 1,
    // Any other mode or quality re-encodes the photo, HEIC in particular.
    assetRepresentationMode: 'current',
    quality: 1,
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  }
  return assets.map(toPickedFile);
};

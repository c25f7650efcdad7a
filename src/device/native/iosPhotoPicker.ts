import { launchImageLibrary } from 'react-native-image-picker';

import type { Pickers } from '../pickers';
import { movePickerCopies } from './iosPickerCopies';

const NO_SELECTION_LIMIT = 0;

export const pickPhotos: Pickers['pickPhotos'] = async options => {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: options.allowsMultiple ? NO_SELECTION_LIMIT : 1,
    // Any other mode or quality re-encodes the photo, HEIC in particular.
    assetRepresentationMode: 'current',
    quality: 1,
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  }
  const copies = assets.map(({ uri = '', fileSize = null }) => ({
    uri,
    size: fileSize,
    // The library's name is a random one that ends in .jpg for HEIC too.
    name: null,
  }));
  return movePickerCopies(copies, options.maxByteCount);
};

import { Platform } from 'react-native';

import type { Pickers } from '../pickers';

export const pickers: Pickers = {
  // On Android, react-native-image-picker leaves a second plaintext copy and
  // reports an interrupted copy as a success.
  pickPhotos: async options =>
    Platform.OS === 'ios'
      ? (await import('./iosPhotoPicker')).pickPhotos(options)
      : (await import('./documentPicker')).pickDocuments('images', options),
  pickFiles: async options =>
    (await import('./documentPicker')).pickDocuments('allFiles', options),
  saveFile: async (path, fileName) =>
    (await import('./documentPicker')).saveFile(path, fileName),
};

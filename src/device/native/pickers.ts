import type { Pickers } from '../pickers';

export const pickers: Pickers = {
  pickPhotos: async options =>
    (await import('./photoPicker')).pickPhotos(options),
  pickFiles: async options =>
    (await import('./documentPicker')).pickFiles(options),
  saveFile: async (path, fileName) =>
    (await import('./documentPicker')).saveFile(path, fileName),
};

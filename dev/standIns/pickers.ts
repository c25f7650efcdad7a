import { copySelection } from '../../src/device/adapters/copySelection';
import type {
  PickedFile,
  Pickers,
  PickOptions,
} from '../../src/device/pickers';
import { fileSystem, writeChunkedFile } from './fileSystem';

async function pickWithInput(
  accept: string,
  { allowsMultiple, maxByteCount }: PickOptions,
): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: allowsMultiple });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const selection = Array.from(input.files ?? [], file => ({
    name: file.name,
    size: file.size,
    copyTo: async (path: string) =>
      writeChunkedFile(path, new Uint8Array(await file.arrayBuffer())),
  }));
  return copySelection(fileSystem, selection, maxByteCount);
}

export const pickers: Pickers = {
  pickPhotos: options => pickWithInput('image/*', options),
  pickFiles: options => pickWithInput('', options),
  async saveFile(path, fileName) {
    const link = document.createElement('a');
    link.href = await fileSystem.getFileUri(path);
    link.download = fileName;
    link.click();
    return 'saved';
  },
};

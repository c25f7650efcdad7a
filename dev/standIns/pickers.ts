import type { PickedFile, Pickers } from '../../src/device/pickers';
import { fileSystem, writeTemporaryFile } from './fileSystem';

async function pickWithInput(
  accept: string,
  multiple: boolean,
): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async file => ({
      name: file.name,
      path: await writeTemporaryFile(new Uint8Array(await file.arrayBuffer())),
    })),
  );
}

export const pickers: Pickers = {
  pickPhotos: ({ allowsMultiple }) => pickWithInput('image/*', allowsMultiple),
  pickFiles: ({ allowsMultiple }) => pickWithInput('', allowsMultiple),
  async saveFile(path, fileName) {
    const link = document.createElement('a');
    link.href = await fileSystem.getFileUri(path);
    link.download = fileName;
    link.click();
    return 'saved';
  },
};

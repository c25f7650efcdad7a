import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without the binary, the library would download it.
const wasmFile = readFileSync(
  require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
);
prepareZXingModule({
  overrides: { wasmBinary: Uint8Array.from(wasmFile).buffer },
});

/** Returns the text of each barcode that ZXing finds in an image file. */
export async function decodeImage(imageBytes: Uint8Array): Promise<string[]> {
  const results = await readBarcodes(imageBytes, { textMode: 'Plain' });
  return results.map(result => result.text);
}

/** Draws `modules` as a greyscale PGM file, and decodes that. */
export function decodeModules(modules: string[]): Promise<string[]> {
  const scale = 3;
  const rowHeight = modules.length === 1 ? 60 : scale;
  const rows = modules.flatMap(row => {
    const pixels = [...row].flatMap(module =>
      Array(scale).fill(module === '1' ? 0 : 255),
    );
    return Array<Buffer>(rowHeight).fill(Buffer.from(pixels));
  });
  const header = Buffer.from(`P5 ${rows[0]?.length} ${rows.length} 255\n`);
  return decodeImage(Uint8Array.from(Buffer.concat([header, ...rows])));
}

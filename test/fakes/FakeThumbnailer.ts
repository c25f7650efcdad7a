import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Thumbnailer } from '../../src/device/thumbnailer';

const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_END = [0xff, 0xd9];

/** Returns bytes with JPEG's signature that differ for each source and size. */
export class FakeThumbnailer implements Thumbnailer {
  /** Treats every source as undecodable. */
  isFailing = false;

  async renderImage(source: string | Uint8Array, maxPixelSize: number) {
    if (this.isFailing) {
      throw new Error('source is undecodable: isFailing is set');
    }
    const digest = createHash('sha256')
      .update(typeof source === 'string' ? readFileSync(source) : source)
      .update(String(maxPixelSize))
      .digest();
    return Uint8Array.from([...JPEG_START, ...digest, ...JPEG_END]);
  }

  renderPdf(path: string, maxPixelSize: number) {
    return this.renderImage(path, maxPixelSize);
  }
}
